import type { StartListening } from '../store';

export function addBiteListeners(_startListening: StartListening): void {}
