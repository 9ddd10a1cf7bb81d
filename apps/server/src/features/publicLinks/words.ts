import type { Language } from '@docvault/protocol';

const en = {
  language: 'en',
  viewOnly: 'Shared with you, view only',
  download: 'Download',
  downloadAll: 'Download all as a ZIP',
  until: 'Available until',
  downloadText: 'Download as text',
  open: 'Open',
  back: 'Back',
  folder: 'Folder',
  moreFiles: 'More files',
  emptyFolder: 'This folder is empty.',
  untitled: 'Untitled note',
  gone: 'This link is no longer available',
  goneHint: 'It has expired, or its owner revoked it or removed the item. Ask for a new link.',
  unknown: 'There is nothing at this address',
  unknownHint: 'Check that the whole link was copied, or ask for a new one.',
  units: ['B', 'KB', 'MB', 'GB'],
};
export type Words = typeof en;

const fr: Words = {
  language: 'fr',
  viewOnly: 'Partagé avec vous, en lecture seule',
  download: 'Télécharger',
  downloadAll: 'Tout télécharger en ZIP',
  until: 'Disponible jusqu’au',
  downloadText: 'Télécharger le texte',
  open: 'Ouvrir',
  back: 'Retour',
  folder: 'Dossier',
  moreFiles: 'Fichiers suivants',
  emptyFolder: 'Ce dossier est vide.',
  untitled: 'Note sans titre',
  gone: 'Ce lien n’est plus disponible',
  goneHint:
    'Il a expiré, ou son propriétaire l’a révoqué ou a supprimé l’élément. Demandez un nouveau lien.',
  unknown: 'Il n’y a rien à cette adresse',
  unknownHint: 'Vérifiez que le lien a été copié en entier, ou demandez-en un nouveau.',
  units: ['o', 'Ko', 'Mo', 'Go'],
};

export const WORDS: Record<Language, Words> = { en, fr };

export function formatSize({ language, units }: Words, bytes: number): string {
  const power = Math.floor(Math.log2(Math.max(bytes, 1)) / 10);
  const amount = (bytes / 1024 ** power).toLocaleString(language, { maximumFractionDigits: 1 });
  return `${amount}\u00a0${units[power]}`;
}

/** A page with no script cannot know its reader's time zone. */
export function formatMoment({ language }: Words, time: number): string {
  const options = { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' } as const;
  return `${new Date(time).toLocaleString(language, options)}\u00a0UTC`;
}
