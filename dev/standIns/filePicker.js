export const filePickerStandIn = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formDataValue: file });
      };
      input.click();
    }),
};
