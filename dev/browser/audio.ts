import type { Audio } from '../../src/platform/audio';

export const browserAudio: Audio = {};
