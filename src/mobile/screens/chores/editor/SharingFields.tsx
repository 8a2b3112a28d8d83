import { ChipGroup, MultiChipGroup } from '@/mobile/components/fields/ChipGroup';
import { Segmented } from '@/mobile/components/fields/Segmented';
import { sharingChoice } from '@/mobile/controllers/choreDraft';
import { SHARING_WORDS, SHARINGS } from '@/mobile/controllers/choreWords';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { useDraft } from './useDraft';

const OPTIONS = SHARINGS.map((value) => ({ value, label: SHARING_WORDS[value].label }));

export function SharingFields() {
  const { household, me } = useHousehold();
  const { draft, errors, change } = useDraft();
  const { sharing } = draft;
  const error = errors.assigneeIds?.message;
  // Someone who leaves while the form is open has no chip, so the next pick drops them.
  const chosen = draft.assigneeIds.filter((id) => household.members.some(({ userId }) => userId === id));
  const people = household.members.map(({ userId, displayName }) => {
    const place = sharing === 'rotation' ? chosen.indexOf(userId) + 1 : 0;
    return { value: userId, label: place ? `${place}. ${displayName}` : displayName };
  });

  return (
    <>
      <Segmented
        label="Who does it"
        hint={
          sharing === 'rotation' ? 'Tap people in the order of their turns.' : SHARING_WORDS[sharing].hint
        }
        options={OPTIONS}
        value={sharing}
        onChange={(picked) => picked !== sharing && change(sharingChoice(picked, chosen, me.userId))}
      />
      {sharing === 'one' && (
        <ChipGroup
          label="Person"
          hideLabel
          error={error}
          options={people}
          value={chosen[0] ?? ''}
          onChange={(userId) => change({ assigneeIds: [userId] })}
        />
      )}
      {(sharing === 'rotation' || sharing === 'fair') && (
        <MultiChipGroup
          label="People"
          hideLabel
          error={error}
          options={people}
          value={chosen}
          onChange={(assigneeIds) => change({ assigneeIds })}
        />
      )}
    </>
  );
}
