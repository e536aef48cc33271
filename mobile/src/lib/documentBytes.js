import { File } from "expo-file-system";

export const documentBytes = async ({ uri }) => (await new File(uri).bytes()).buffer;
