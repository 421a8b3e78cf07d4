import { useState } from 'react';

import { usePlatform } from '../store/ServicesContext';

/** Returns one UUID for the life of a form, so that a retried create request makes no second record. */
export function useNewRecordId(): string {
  const { device } = usePlatform();
  return useState(() => device.createUuid())[0];
}
