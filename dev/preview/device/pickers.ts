import type { PickedFile, Pickers } from '../../../src/device/pickers';

const PHOTO_TYPES = 'image/jpeg,image/png';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type,
    sizeBytes: file.size,
  };
}

function chooseFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = maxCount > 1;
    input.hidden = true;

    function reportSelection() {
      resolve([...(input.files ?? [])].slice(0, maxCount).map(toPickedFile));
      input.remove();
    }

    input.addEventListener('change', reportSelection);
    input.addEventListener('cancel', reportSelection);
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  takePhoto: () => chooseFiles(PHOTO_TYPES, 1),
  pickPhotos: maxCount => chooseFiles(PHOTO_TYPES, maxCount),
  pickPdfs: () => chooseFiles('application/pdf', Infinity),
};
