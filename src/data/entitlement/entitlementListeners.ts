import type { StartListening } from '../store';

export function addEntitlementListeners(_startListening: StartListening): void {}
