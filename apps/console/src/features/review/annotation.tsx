import { joinDetails } from '@gaugewalk/domain';
import type { PhotoSet, ReviewNote } from '@gaugewalk/domain/console/review';
import type { ReactNode } from 'react';

import { useSiteTime } from '../../hooks/use-site-time';
import { PhotoStrip } from './photo-strip';

interface AnnotationProps {
  heading: string;
  text: string | null;
  photos?: PhotoSet;
  isCompact?: boolean;
}

/** Renders `text` under `heading`, with `photos` beside it. */
export function Annotation({ heading, text, photos, isCompact }: AnnotationProps): ReactNode {
  return (
    <div className="flex flex-wrap items-start gap-x-4 gap-y-2">
      <div className="min-w-0 grow basis-56">
        <p className="text-muted-foreground text-sm font-semibold wrap-anywhere">{heading}</p>
        {text && <p className="wrap-anywhere whitespace-pre-line">{text}</p>}
      </div>
      {photos && <PhotoStrip photos={photos} isCompact={isCompact} />}
    </div>
  );
}

interface NoteListProps {
  notes: readonly ReviewNote[];
  heading: string;
  isCompact?: boolean;
}

export function NoteList({ notes, heading, isCompact }: NoteListProps): ReactNode {
  const { formatTime } = useSiteTime();
  return notes.map((note) => (
    <Annotation
      key={note.id}
      heading={joinDetails(heading, formatTime(note.created_at))}
      text={note.text}
      photos={note}
      isCompact={isCompact}
    />
  ));
}
