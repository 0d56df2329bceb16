import { createSearchMatcher } from '../text-search';
import { LIVE_STATES, type LivePerson, type LiveState } from './live-person';

/** Null leaves a criterion out. */
export interface LiveFilter {
  state: LiveState | null;
  teamId: string | null;
  searchText: string;
}

export const EMPTY_LIVE_FILTER: LiveFilter = {
  state: null,
  teamId: null,
  searchText: '',
};

export interface FilteredPeople {
  /** Moving, then stationary, then off. Each group keeps the order of the input. */
  people: LivePerson[];
  /** How many people each choice of `state` would show. */
  counts: Record<LiveState | 'all', number>;
}

export function filterLivePeople(
  people: readonly LivePerson[],
  { state, teamId, searchText }: LiveFilter,
): FilteredPeople {
  const groups: Record<LiveState, LivePerson[]> = {
    moving: [],
    stationary: [],
    off: [],
  };
  const isMatch = createSearchMatcher(searchText);
  const matches = people.filter(
    ({ user }) =>
      (teamId === null || user.teamId === teamId) &&
      (searchText === '' || isMatch(`${user.name} ${user.teamName ?? ''}`)),
  );
  for (const person of matches) {
    groups[person.state].push(person);
  }
  return {
    people:
      state === null ? LIVE_STATES.flatMap(key => groups[key]) : groups[state],
    counts: {
      all: matches.length,
      moving: groups.moving.length,
      stationary: groups.stationary.length,
      off: groups.off.length,
    },
  };
}
