import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Whether files are being dragged over the window. */
export function useFileDrag() {
  const { intake } = useServices();
  const [isOver, setOver] = useState(false);
  useEffect(() => intake.onDrag(setOver), [intake]);
  return isOver;
}
