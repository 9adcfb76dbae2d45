import type { StartListening } from '../store';

export function addSightingListeners(_startListening: StartListening): void {}
