// Notes on an event, and coaching notes on a driver.
import { z } from 'zod';
import { defineRoute, idParams, listOf, pageQuery, requiredText } from '../common';

const noteSchema = z.object({
  id: z.string(),
  eventId: z.string().nullable(),
  driverId: z.string().nullable(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  createdAt: z.string(),
});

export const noteForm = z.object({ text: requiredText(2000) });

const notesOf = (path: string, subject: string) => ({
  list: defineRoute({
    method: 'GET',
    path,
    summary: `List the notes on ${subject}, newest first`,
    access: 'view',
    params: idParams,
    query: pageQuery,
    response: listOf(noteSchema),
    reads: ['notes'],
  }),
  create: defineRoute({
    method: 'POST',
    path,
    summary: `Add a note to ${subject}`,
    access: 'handleEvents',
    params: idParams,
    // With an id of the sender's choosing, a note is stored once however late it is repeated.
    body: noteForm.extend({ id: z.uuid().optional() }),
    response: noteSchema,
    status: 201,
    changes: ['notes'],
  }),
});

export const eventNoteRoutes = notesOf('/events/:id/notes', 'an event');
export const driverNoteRoutes = notesOf('/drivers/:id/notes', 'a driver');
