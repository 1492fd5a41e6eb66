import { getItemAt } from '../arrays';
import { createId } from '../ids';
import { WORKOUT_LIMITS, type PlanRound, type Round } from './workout';

const replaceRound = (rounds: Round[], index: number, replacements: Round[]) => [
  ...rounds.slice(0, index),
  ...replacements,
  ...rounds.slice(index + 1),
];

export const canAddRound = (roundCount: number): boolean => roundCount < WORKOUT_LIMITS.maxRounds;

/** Applies `changes` to the round with `roundId`, or to all rounds if it is undefined. */
export const updateRounds = (rounds: Round[], changes: Partial<PlanRound>, roundId?: string) =>
  rounds.map((round) =>
    roundId === undefined || round.id === roundId ? { ...round, ...changes } : round,
  );

export const removeRound = (rounds: Round[], index: number): Round[] =>
  replaceRound(rounds, index, []);

export const insertRound = (rounds: Round[], index: number, round: Round): Round[] =>
  canAddRound(rounds.length) ? [...rounds.slice(0, index), round, ...rounds.slice(index)] : rounds;

export const moveRound = (rounds: Round[], fromIndex: number, toIndex: number): Round[] =>
  insertRound(removeRound(rounds, fromIndex), toIndex, getItemAt(rounds, fromIndex));

export const duplicateRound = (rounds: Round[], index: number): Round[] =>
  insertRound(rounds, index + 1, { ...getItemAt(rounds, index), id: createId() });

/** Replaces a round with one per side, each with the full work and rest. */
export const splitRound = (rounds: Round[], index: number, leftName: string, rightName: string) => {
  const round = getItemAt(rounds, index);
  return replaceRound(rounds, index, [
    { ...round, exercise: leftName },
    { ...round, exercise: rightName, id: createId() },
  ]);
};

/** Cycles the names of rounds 0…`lastIndex` over the remaining rounds. */
export const repeatNames = (rounds: Round[], lastIndex: number): Round[] =>
  rounds.map((round, index) => ({
    ...round,
    exercise: getItemAt(rounds, index % (lastIndex + 1)).exercise,
  }));
