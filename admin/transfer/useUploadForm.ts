import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {WEBSITE_PATTERN} from '../../app/components/resourceForm/fieldRules';
import {RESOURCE_TYPES} from '../../app/components/resourceForm/formSchema';

/** The server's limit. It closes the connection on a larger file, which a browser reports as a network error. */
export const MAX_UPLOAD_MB = 100;
const BYTES_PER_MB = 1e6;

const uploadSchema = z.object({
  file: z
    .file('Choose a file')
    .min(1, 'This file is empty')
    .max(MAX_UPLOAD_MB * BYTES_PER_MB, `This file is over ${MAX_UPLOAD_MB} MB`),
  sourceName: z.string().trim().min(1, 'Enter who published the list'),
  sourceUrl: z
    .string()
    .trim()
    .refine(
      text => text === '' || WEBSITE_PATTERN.test(text),
      'Start with http:// or https://',
    ),
  verifiedDate: z.string(),
  defaultType: z.enum(RESOURCE_TYPES),
});

export type UploadValues = z.output<typeof uploadSchema>;
export type UploadFormState = ReturnType<typeof useUploadForm>;

export function useUploadForm() {
  return useForm({
    resolver: zodResolver(uploadSchema),
    defaultValues: {
      sourceName: '',
      sourceUrl: '',
      verifiedDate: '',
      defaultType: 'other',
    },
  });
}
