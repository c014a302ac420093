export const readPicked = ({ file }) => file.text();

export const discardPicked = ({ uri }) => URL.revokeObjectURL(uri);
