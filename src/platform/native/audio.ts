import type { Audio } from '../audio';

export const audio: Audio = {};
