import { z } from 'zod';
import { createNormalizedSchema, type ValidationCode } from '../schemas';
import { type Company, type CompanyProfile, companyProfileSchema } from './company';

/** Japan's oldest company was founded in 578. */
const MIN_FOUNDED_YEAR = 500;
const MAX_EMPLOYEE_COUNT = 10_000_000;

const WEBSITE_PATTERN = /^https?:\/\/(?=\S{1,292}$)[^\s/@:.]+(\.[^\s/@:.]+)+(:\d+)?([/?#]\S*)?$/;

/** Accepts full-width digits, thousands separators and a unit, as in `１，２００名`. Empty text yields null. */
function createOptionalIntegerSchema(
  min: number,
  max: number,
  validationCode: ValidationCode,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((input) => input.normalize('NFKC').trim())
    .pipe(z.string().regex(/^((\d+|\d{1,3}(,\d{3})+) ?[年名人]?)?$/, validationCode))
    .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))))
    .refine((value) => value === null || (value >= min && value <= max), validationCode);
}

/** Adds `https://` to a bare host name. Null unless the result is empty or an http or https URL. */
function normalizeWebsite(input: string): string | null {
  const text = input.normalize('NFKC').trim();
  if (text === '') return '';
  const url = text.includes('://')
    ? text.replace(/^\w+/, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
  return WEBSITE_PATTERN.test(url) ? url : null;
}

/** The logo is saved as soon as it is uploaded, so the form leaves it out. */
type CompanyProfileFields = Omit<CompanyProfile, 'logoKey'>;
type CompanyProfileFormValues = Omit<CompanyProfileFields, 'foundedYear' | 'employees'> & {
  foundedYear: string;
  employees: string;
};

export function createCompanyProfileFormSchema(
  currentYear: number,
): z.ZodType<CompanyProfileFields, CompanyProfileFormValues> {
  return companyProfileSchema.omit({ logoKey: true }).extend({
    foundedYear: createOptionalIntegerSchema(MIN_FOUNDED_YEAR, currentYear, 'year'),
    employees: createOptionalIntegerSchema(1, MAX_EMPLOYEE_COUNT, 'number'),
    website: createNormalizedSchema(normalizeWebsite, 'url'),
  });
}

export function buildCompanyProfileFormValues(company: Company): CompanyProfileFormValues {
  const { name, industry, overview, prefecture, website } = company;
  return {
    name,
    industry,
    overview,
    prefecture,
    website,
    foundedYear: String(company.foundedYear ?? ''),
    employees: String(company.employees ?? ''),
  };
}
