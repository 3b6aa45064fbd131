/** A labelled thing to do, offered beside a message. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface NoticeOptions {
  action?: Action;
  durationMs?: number;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface PromptOptions {
  title: string;
  label: string;
  message?: string;
  initial?: string;
  confirmLabel: string;
  /** Says what is wrong with the text, or nothing when it will do. */
  validate?: (text: string) => string | null | undefined;
  /** For a password: hidden while typed, and never trimmed. */
  secure?: boolean;
}

export interface Feedback {
  notify: (message: string, options?: NoticeOptions) => void;
  /** Shows the error's message, unless the user cancelled. */
  showError: (error: unknown) => void;
  /** Starts the work and shows its failure. */
  attempt: (work: () => Promise<unknown>) => void;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Null when the user backs out. */
  promptText: (options: PromptOptions) => Promise<string | null>;
}
