import { FormProvider } from "react-hook-form";
import Column from "../Column";

export default function Form({ form, children }) {
  return (
    <FormProvider {...form}>
      <Column>{children}</Column>
    </FormProvider>
  );
}
