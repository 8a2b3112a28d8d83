import { z } from 'zod';
import {
  CHORE_DEFAULTS,
  choreFieldsSchema,
  endDayProblem,
  overdueTurn,
  type Chore,
  type ChoreFields,
} from '@/domain/chores/chore';
import { changedFields, createChore, editChore } from '@/domain/chores/editing';
import { previewTurns } from '@/domain/chores/projection';
import type { Day } from '@/domain/days/day';
import { formatDay, formatRelativeDay } from '@/domain/days/format';
import type { Household } from '@/domain/groups/household';
import { orRefusal, Refusal } from '@/domain/refusal';
import { describeSchedule } from '@/domain/schedule/describe';
import { isOneOff, scheduleSchema, type Schedule } from '@/domain/schedule/schedule';
import { capitalised } from '@/domain/words';
import { assigneeName, sharingOf, SHARINGS, type Sharing } from './choreWords';

const PREVIEW_TURNS = 5;

/** The editor's values: a chore's fields, and the two choices that those only imply. */
export const choreDraftSchema = choreFieldsSchema
  .extend({ once: z.boolean(), sharing: z.enum(SHARINGS) })
  .superRefine((draft, context) => {
    const problem = scheduleSchema.safeParse(draft).success && endDayProblem(draft);
    if (problem) context.addIssue({ code: 'custom', path: ['endDay'], message: problem });
    if (draft.sharing !== 'anyone' && draft.assigneeIds.length === 0) {
      context.addIssue({ code: 'custom', path: ['assigneeIds'], message: 'Choose who does it.' });
    }
  });

export type ChoreDraft = z.infer<typeof choreDraftSchema>;
export type Repeat = Schedule['rrule'] | 'once';

export const blankDraft = (today: Day): ChoreDraft => ({
  ...CHORE_DEFAULTS,
  name: '',
  points: 10,
  rrule: 'weekly',
  interval: 1,
  startDay: today,
  assigneeIds: [],
  rotate: false,
  once: false,
  sharing: 'anyone',
});

export function draftOf(chore: Chore): ChoreDraft {
  const once = isOneOff(chore);
  return {
    ...choreFieldsSchema.parse(chore),
    endDay: once ? null : chore.endDay,
    once,
    sharing: sharingOf(chore),
  };
}

export function fieldsOf({ once, sharing, ...fields }: ChoreDraft): ChoreFields {
  return once ? { ...fields, endDay: fields.startDay } : fields;
}

/** Only what this person changed, so that someone else's edit to another field survives. */
export const editsIn = (draft: ChoreDraft, opened: ChoreDraft) =>
  changedFields(fieldsOf(opened), fieldsOf(draft));

/** What else changes with the kind of repeat, so that no hidden field keeps a value from another kind. */
export function repeatChoice(repeat: Repeat): Partial<ChoreDraft> {
  const plain = { interval: repeat === 'everyNDays' ? 3 : 1, weekdays: [] };
  if (repeat !== 'once') return { ...plain, once: false, rrule: repeat };
  return { ...plain, once: true, rrule: 'daily', endDay: null, afterCompletion: false };
}

export function sharingChoice(sharing: Sharing, chosenIds: string[], myId: string): Partial<ChoreDraft> {
  const lists = { anyone: [], one: [chosenIds[0] ?? myId], rotation: chosenIds, fair: chosenIds };
  return { sharing, assigneeIds: lists[sharing], rotate: sharing === 'rotation', fair: sharing === 'fair' };
}

const previewableSchema = choreDraftSchema.transform(fieldsOf);

/** The rule in words and the coming turns, by the server's own rules. Null while the schedule is not valid. */
export function previewDraft(
  draft: ChoreDraft,
  opened: ChoreDraft,
  saved: Chore | undefined,
  household: Household,
) {
  const { today } = household;
  // What has no bearing on dates must not hold up the preview while it is being typed.
  const points = choreFieldsSchema.shape.points.catch(opened.points).parse(draft.points);
  const neutral = { name: 'Preview', notes: '', points, sharing: 'anyone' };
  const { data: fields } = previewableSchema.safeParse({ ...draft, ...neutral });
  if (!fields) return null;
  const rule = describeSchedule(fields, today);
  const chore = orRefusal(() =>
    saved
      ? editChore(saved, changedFields(fieldsOf(opened), fields), household)
      : createChore('draft', fields, household),
  );
  if (chore instanceof Refusal) return { rule, turns: [], note: chore.message };

  const turns = previewTurns(chore, household, PREVIEW_TURNS).map((turn) => ({
    day: capitalised(formatRelativeDay(turn.dueDay, today)),
    who: assigneeName(household, turn.assigneeId),
  }));
  const missed = !saved && overdueTurn(chore);
  if (missed) return { rule, turns, note: `It starts overdue, since ${formatDay(missed.dueDay, today)}.` };
  if (turns.length === 0) return { rule, turns, note: 'No dates are coming up.' };
  return { rule, turns, note: fields.fair ? 'Who is on can change as people earn points.' : null };
}
