import { buildResumeSnapshot, type MediaItem, type ResumeSnapshot, studentProfileSchema } from '@engawa/core';
import { zipObject } from 'es-toolkit/array';
import { generateQrToken } from '../../functions/src/qr/generateQrToken';
import { buildResume } from './buildResume';
import { type DemoStudent, STUDENT_IDS, type StudentId, STUDENTS } from './content/students';
import { CLIP_DURATION_SEC, uploadClip, uploadPicture } from './demoFiles';
import { drawPortrait } from './pictures/drawPortrait';
import { drawScene } from './pictures/scenes';
import { buildPhoneNumber, seedAccount } from './seedAccount';
import type { Seeder } from './Seeder';

export type ResumesByStudent = Record<StudentId, ResumeSnapshot>;

async function uploadMedia(
  seeder: Seeder,
  studentId: StudentId,
  { scenes }: DemoStudent,
): Promise<MediaItem[]> {
  const { objectStorage } = seeder.context;
  const media: MediaItem[] = [];
  if (scenes.includes('festival')) {
    const clip = await uploadClip(objectStorage, `students/${studentId}/festival-clip`, 'festival');
    media.push({ id: 'festival-clip', kind: 'video', durationSec: CLIP_DURATION_SEC, ...clip });
  }
  for (const scene of scenes) {
    const picture = await uploadPicture(objectStorage, `students/${studentId}/${scene}`, drawScene(scene));
    media.push({ id: scene, kind: 'image', durationSec: null, ...picture });
  }
  return media;
}

async function seedStudent(seeder: Seeder, id: StudentId, index: number): Promise<ResumeSnapshot> {
  const student: DemoStudent = STUDENTS[id];
  const phone = buildPhoneNumber(index + 1);
  const photo = await uploadPicture(
    seeder.context.objectStorage,
    `students/${id}/photo`,
    drawPortrait(id, student.hair),
  );
  const resume = {
    ...buildResume(seeder, student, index),
    email: `${id}@mail.example`,
    photoKey: photo.storageKey,
    media: await uploadMedia(seeder, id, student),
  };
  await seedAccount(seeder, { id, phone, role: 'student', companyId: null, isAdmin: false });
  seeder.addDocument(`studentProfiles/${id}`, studentProfileSchema, {
    ...resume,
    isSetupComplete: true,
    visible: student.jobHuntStatus !== 'done',
    qrToken: generateQrToken(),
    revisions: {},
    updatedAt: seeder.getTime({ minutesAgo: 30 + index * 300 }),
  });
  return buildResumeSnapshot(resume, phone);
}

export async function seedStudents(seeder: Seeder): Promise<ResumesByStudent> {
  const resumes = await Promise.all(STUDENT_IDS.map((id, index) => seedStudent(seeder, id, index)));
  return zipObject(STUDENT_IDS, resumes);
}
