import type { AnyFormApi } from '@tanstack/react-form';
import { z } from 'zod';

const serverErrorSchema = z.object({ fieldErrors: z.record(z.string(), z.string()) });

/** A dotted input path, such as `lines.0.qty`, and its message. */
type PathError = [path: string, message: string];

/** An error that belongs to no field. */
export interface FormError {
  title?: string;
  message: string;
}

interface FormErrors {
  form: FormError | undefined;
  fields: Record<string, string>;
}

export function listSchemaErrors(error: z.ZodError): PathError[] {
  return error.issues.map((issue) => [issue.path.join('.'), issue.message]);
}

export function listServerErrors(error: unknown): PathError[] {
  return Object.entries(serverErrorSchema.safeParse(error).data?.fieldErrors ?? {});
}

/** Returns the mounted field that edits `path` or its nearest ancestor. */
function findFieldName(
  form: AnyFormApi,
  path: string,
  fieldNameByPath: Record<string, string>,
): string | undefined {
  const fieldName = fieldNameByPath[path] ?? path.replace(/\.(\d+)/g, '[$1]');
  if (form.fieldInfo[fieldName]?.instance) {
    return fieldName;
  }
  return path.includes('.')
    ? findFieldName(form, path.slice(0, path.lastIndexOf('.')), fieldNameByPath)
    : undefined;
}

/** Gives each field its first message. A message without a mounted field goes to the form, so none is lost. */
export function assignErrors(
  form: AnyFormApi,
  pathErrors: readonly PathError[],
  fieldNameByPath: Record<string, string>,
): FormErrors {
  const errors: FormErrors = { form: undefined, fields: {} };
  for (const [path, message] of pathErrors) {
    const fieldName = findFieldName(form, path, fieldNameByPath);
    if (fieldName === undefined) {
      errors.form ??= { message };
    } else {
      errors.fields[fieldName] ??= message;
    }
  }
  return errors;
}
