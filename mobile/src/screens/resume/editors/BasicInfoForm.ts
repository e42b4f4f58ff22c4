import type { BasicInfoFields, BasicInfoValues } from '@engawa/core';
import type { UseFormReturn } from 'react-hook-form';

export type BasicInfoForm = UseFormReturn<BasicInfoValues, unknown, BasicInfoFields>;
