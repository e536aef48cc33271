export const documentBytes = ({ file }) => file.arrayBuffer();
