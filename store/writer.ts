import { noop } from 'es-toolkit/function/noop';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { Command, CommandContext } from '@/domain/command';
import { toLocalDate } from '@/domain/dates';
import { awardMilestones } from '@/domain/milestones';
import { RuleViolation } from '@/domain/ruleViolation';
import type { AppDocument } from '@/domain/schemas';
import { translate } from '@/i18n/translate';
import type { Services } from '@/services/services';
import { type AppStateStore, showErrorToast } from '@/store/appState';

/** On failure the user has already seen a toast. On a no-op, `previous` and `next` are equal. */
export type WriteResult = { ok: true; previous: AppDocument; next: AppDocument } | { ok: false };

export type Action<Input> = (input: Input) => Promise<WriteResult>;

export interface Writer {
  /** Runs `task` after every earlier write has settled, and before any later one. */
  enqueue: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Wraps `command` as an action: queue, compute, award milestones, save, then commit. */
  createAction: <Input = void>(command: Command<Input>) => Action<Input>;
  /** Like `createAction`, for a write that the user did not ask for: a failure shows no toast. */
  createBackgroundAction: <Input = void>(command: Command<Input>) => Action<Input>;
  createContext: () => CommandContext;
}

export function createWriter(state: AppStateStore, services: Services): Writer {
  const mutex = new Mutex();

  async function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  function createContext(): CommandContext {
    const now = services.clock.getNow();
    return { today: toLocalDate(now), now: now.toISOString(), createId: services.createId };
  }

  function reportError(error: unknown): void {
    const message =
      error instanceof RuleViolation
        ? translate(`rules.${error.code}`, error.values)
        : translate('common.writeFailed');
    showErrorToast(state, message);
  }

  async function runCommand<Input>(
    command: Command<Input>,
    input: Input,
    onError: (error: unknown) => void,
  ): Promise<WriteResult> {
    const { status, document: previous } = state.getState();
    if (status !== 'ready') return { ok: false };

    try {
      const context = createContext();
      const next = awardMilestones(command(previous, input, context), { shown: false }, context);
      if (next !== previous) {
        await services.storage.save(next);
        state.setState({ document: next });
      }
      return { ok: true, previous, next };
    } catch (error) {
      onError(error);
      return { ok: false };
    }
  }

  return {
    enqueue,
    createContext,
    createAction: (command) => (input) => enqueue(() => runCommand(command, input, reportError)),
    createBackgroundAction: (command) => (input) => enqueue(() => runCommand(command, input, noop)),
  };
}
