export const readPickedFile = (asset) => asset.file.arrayBuffer();
