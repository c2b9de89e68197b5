import { createInputFile } from '../createInputFile';
import type { IncomingFiles } from '../types';

/** The default action of a file drop replaces the page with the file. */
function preventFileNavigation(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

export const droppedFiles: IncomingFiles = {
  subscribe(listener) {
    function handleDrop(event: DragEvent): void {
      preventFileNavigation(event);
      const files = Array.from(event.dataTransfer?.files ?? []);
      if (files.length > 0) listener(files.map((file) => createInputFile(file.name, file)));
    }

    const controller = new AbortController();
    window.addEventListener('dragover', preventFileNavigation, { signal: controller.signal });
    window.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
};
