function chooseFiles(accept) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  const toSource = (file) => ({ uri: URL.createObjectURL(file), name: file.name, mime: file.type });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].map(toSource));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const filePicker = {
  pickPhotos: () => chooseFiles('image/*'),
  pickDocuments: () => chooseFiles(''),
};
