import { createStore } from 'zustand/vanilla';

import type { JobOptions } from '../../platform/PageEngine';
import type { Draft, DraftPage, DraftReading } from '../../types/draft';
import type { PageText } from '../../types/page';
import type { Unsubscribe, WorkOptions } from '../../types/work';
import { coalesce } from '../../utils/coalesce';
import { isCancelled, messageOf, throwIfCancelled } from '../../utils/errors';
import { plainText } from '../../utils/plainText';
import { deriveStore, nextChange, type ReadonlyStore } from '../../utils/store';
import type { Core } from '../core';
import { readPageText } from '../pages/pageService';
import { type PageResult, readingKey, readPage, renderPage, storeResults } from './pageWork';
import {
  leadingPart,
  nextStep,
  NO_NOTES,
  type ReadingNotes,
  readingOf,
  type Step,
  wordsKey,
} from './readingPlan';

// Short enough that progress shows, and that a draft which is opened meanwhile does not wait.
const MAX_STEP_MS = 1000;
const UNREAD_PAGE: PageText = { width: 1, height: 1, words: [], source: 'ocr', turn: 0 };

/**
 * Reads, names and draws every draft in the background, one step at a time. Each step follows
 * from what is stored, so the work resumes after a restart and two tabs never do it twice.
 */
export class DraftReader {
  readonly readings: ReadonlyStore<ReadonlyMap<string, DraftReading>>;

  private readonly notes = createStore<Record<string, ReadingNotes>>(() => ({}));
  private readonly watched: { draftId: string }[] = [];
  private running: { draftId: string; stop: AbortController } | undefined;

  constructor(private readonly core: Core) {
    this.readings = deriveStore(
      [core.drafts, this.notes],
      (drafts) =>
        new Map([...drafts].map(([id, draft]) => [id, readingOf(draft, this.notesOn(id))])),
    );
    const work = coalesce(async () => {
      while (this.pickStep()) await core.tabs.exclusive('reading', () => this.takeStep());
    });
    this.readings.subscribe(() => {
      if (this.running && !core.drafts.getState().has(this.running.draftId))
        this.running.stop.abort();
      core.problems.watch(work());
    });
    core.problems.watch(work());
  }

  /** Puts a draft first for as long as somebody is looking at it. */
  watch(draftId: string): Unsubscribe {
    const watcher = { draftId };
    this.watched.unshift(watcher);
    return () => void this.watched.splice(this.watched.indexOf(watcher), 1);
  }

  /** Gives up on the unread pages, so that the drafts can be named by hand and filed now. */
  stop(draftIds: string[]): void {
    this.noteEach(draftIds, ({ pages }) => ({
      givenUp: new Set(pages.map(readingKey)),
      readProblem: 'Reading was stopped.',
    }));
    if (this.running && draftIds.includes(this.running.draftId)) this.running.stop.abort();
  }

  retry(draftIds: string[]): void {
    this.noteEach(draftIds, () => ({ givenUp: new Set(), readProblem: null, storeProblem: null }));
  }

  /** Waits until nothing is left to do for a draft. A failed write is tried again. */
  async finish(draftId: string, { signal, onProgress }: WorkOptions = {}): Promise<void> {
    if (this.notesOn(draftId).storeProblem !== null) this.note(draftId, { storeProblem: null });
    const unwatch = this.watch(draftId);
    try {
      for (;;) {
        throwIfCancelled(signal);
        const draft = this.core.drafts.getState().get(draftId);
        const notes = this.notesOn(draftId);
        if (notes.storeProblem !== null) throw new Error(notes.storeProblem);
        if (!draft || !nextStep(draft, notes)) return;
        const done = draft.pages.filter(({ rendering }) => rendering).length;
        onProgress?.({ done, total: draft.pages.length });
        await nextChange(this.readings, signal);
      }
    } finally {
      unwatch();
    }
  }

  private notesOn(draftId: string): ReadingNotes {
    return this.notes.getState()[draftId] ?? NO_NOTES;
  }

  private note(draftId: string, changes: Partial<ReadingNotes>): void {
    this.noteEach([draftId], () => changes);
  }

  /** Also forgets the drafts that are gone. */
  private noteEach(draftIds: string[], changesOf: (draft: Draft) => Partial<ReadingNotes>): void {
    const all = [...this.core.drafts.getState()].map(([id, draft]): [string, ReadingNotes] => [
      id,
      draftIds.includes(id) ? { ...this.notesOn(id), ...changesOf(draft) } : this.notesOn(id),
    ]);
    this.notes.setState(Object.fromEntries(all), true);
  }

  /** What is being looked at, then a name for every draft, and only then the long tails. */
  private pickStep(): { draft: Draft; step: Step } | undefined {
    const drafts = this.core.drafts.getState();
    const oldestFirst = [...drafts.values()].sort((a, b) => a.createdAt - b.createdAt);
    const queue = [
      ...this.watched.flatMap(({ draftId }) => drafts.get(draftId) ?? []),
      ...oldestFirst.map(leadingPart),
      ...oldestFirst,
    ];
    for (const draft of queue) {
      const step = nextStep(draft, this.notesOn(draft.id));
      if (step) return { draft, step };
    }
    return undefined;
  }

  private async takeStep(): Promise<void> {
    await this.core.database.refresh();
    const next = this.pickStep();
    if (!next) return;
    const { draft, step } = next;
    const stop = new AbortController();
    const background = !this.watched.some(({ draftId }) => draftId === draft.id);
    this.running = { draftId: draft.id, stop };
    try {
      const options = { signal: stop.signal, background };
      if (step.action === 'propose') await this.propose(draft, step.pages, options);
      else await this.workThrough(draft, step, options);
    } catch (error) {
      if (!isCancelled(error)) this.note(draft.id, { storeProblem: messageOf(error) });
    } finally {
      this.running = undefined;
    }
  }

  private async workThrough(draft: Draft, step: Step, options: JobOptions): Promise<void> {
    const { engine, clock } = this.core;
    const work = step.action === 'read' ? readPage : renderPage;
    const results = new Map<string, PageResult>();
    const startedAt = clock.now();

    for (const page of step.pages) {
      try {
        results.set(page.id, await work(engine, draft, page, options));
      } catch (error) {
        if (!isCancelled(error)) this.noteFailure(draft, page, step, messageOf(error));
        break;
      }
      if (clock.now() - startedAt > MAX_STEP_MS) break;
    }
    if (results.size > 0) await storeResults(this.core, draft.id, results);
  }

  /** A page can be filed without its words, but not without its picture. */
  private noteFailure({ id, pages }: Draft, page: DraftPage, { action }: Step, reason: string) {
    if (action === 'read') {
      const givenUp = new Set(this.notesOn(id).givenUp).add(readingKey(page));
      this.note(id, { givenUp, readProblem: reason });
    } else {
      const storeProblem = `Page ${pages.indexOf(page) + 1} could not be drawn. ${reason}`;
      this.note(id, { storeProblem });
    }
  }

  private async propose(draft: Draft, leading: DraftPage[], options: JobOptions): Promise<void> {
    const { media, engine, region } = this.core;
    const proposedFrom = wordsKey(leading);
    try {
      const pages = await Promise.all(
        leading.map(async ({ wordsId }) => (wordsId ? readPageText(media, wordsId) : UNREAD_PAGE)),
      );
      const proposal = await engine.run('propose', { pages, region }, options);
      this.note(draft.id, { proposedFrom, proposal, leadingText: pages.map(plainText).join('\n') });
    } catch (error) {
      if (isCancelled(error)) return;
      this.note(draft.id, { proposedFrom, proposal: null, readProblem: messageOf(error) });
    }
  }
}
