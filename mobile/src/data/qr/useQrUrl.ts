import { buildQrUrl } from '@engawa/core';
import { useServices } from '../../services/useServices';
import { useStudentProfile } from '../resume/useStudentProfile';

/** The signed-in student's public media page. Null until the profile has loaded. */
export function useQrUrl(): string | null {
  const { webUrl } = useServices().config;
  const profile = useStudentProfile().data;
  return profile ? buildQrUrl(webUrl, profile.qrToken) : null;
}
