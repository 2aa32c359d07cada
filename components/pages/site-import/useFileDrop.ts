import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PickedDocument } from '@/services/device/types';

/** Accepts a file that is dropped anywhere on the page. Returns whether one is being dragged over it. */
export function useFileDrop(onFile: (file: PickedDocument) => void): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDrop = useEffectEvent((event: DragEvent) => {
    event.preventDefault();
    setIsDragging(false);
    const file = event.dataTransfer?.files[0];
    if (file) onFile({ uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size });
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;

    function handleDragOver(event: DragEvent): void {
      event.preventDefault();
      setIsDragging(true);
    }

    window.addEventListener('dragover', handleDragOver, { signal });
    window.addEventListener('dragleave', (event) => setIsDragging(event.relatedTarget !== null), { signal });
    window.addEventListener('drop', (event) => handleDrop(event), { signal });
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
