export { ConfirmDialog } from './ConfirmDialog';
export { FormDialog } from './FormDialog';
export { CheckboxField, CheckboxGroupField, SelectField, TextAreaField, TextField } from './fields';
export { ImageField } from './ImageField';
export { ReasonDialog } from './ReasonDialog';
export * from './schemas';
