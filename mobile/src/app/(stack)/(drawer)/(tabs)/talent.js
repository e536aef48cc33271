export { default } from "../../../../components/directory/DirectoryScreen";
