import {
  Failure,
  type Challenge,
  type ConnectorDef,
  type ConnectorField,
  type FieldValues,
  type RunError,
  type RunProgress,
} from '@docvault/protocol';

import type { FetchedBankAccount } from '../../banks/saveBankData';

/** A plain string is the same in every language. */
export type Text = string | { en: string; fr: string };

export interface Field extends Omit<ConnectorField, 'label' | 'help' | 'choices'> {
  label: Text;
  help?: Text;
  choices?: { value: string; label: Text }[];
}

export interface Definition extends Omit<ConnectorDef, 'fields' | 'help'> {
  fields: Field[];
  help?: Text;
  /** For the rare name that is not a proper one. */
  frenchName?: string;
  /** The registrable domains that its mails come from. */
  mailDomains?: string[];
}

/** What a run leaves open for the answer to its challenge, such as a page that waits for a code. */
export interface Held {
  /** Never rejects. */
  close(): Promise<void>;
}

/** What a connector is handed for one run. */
export interface Run {
  /** A value for each field of the definition, already checked; '' for an optional one left out. */
  credentials: FieldValues;
  /** The reply to the last challenge, if this run continues one; `{}` after an approval. */
  answers: FieldValues | undefined;
  /** A domain that the user has just confirmed, by name, as one that may be given the password. */
  trustDomain: string | undefined;
  /** The user asks to be shown the website. */
  takeOver: boolean;
  accountId: string;
  /** False in an automatic run, which must never make a service send a code. */
  userPresent: boolean;
  /** Aborted when the run stalls or is ended from outside: close connections and child processes. */
  signal: AbortSignal;
  /**
   * What the last run left, or undefined. Assign any JSON to `value`: it is sealed and kept when the
   * run ends, also after a failure.
   */
  state: { value: unknown };
  /** Saves asking for details of a known document. The runner checks every document anyway. */
  seen(reference: string): Promise<boolean>;
  /** Puts off the stall limit during long work that yields nothing. */
  progress(): void;
  /** Tells the user's devices where the run is. The last report stays after a failure. */
  report(progress: RunProgress): Promise<void>;
  /**
   * What the last run held, if this one answers its challenge on the same node. Whatever `value` is
   * at the end is closed: at once, or after a challenge that has gone unanswered.
   */
  held: { value: Held | undefined };
}

/** What the service itself says of a document. The rest is read from the PDF. */
export interface DocumentFacts {
  type?: 'invoice' | 'tax' | 'payslip' | 'insurance' | 'other';
  issuer?: string;
  amountCents?: number;
  currency?: string;
  issuedOn?: string;
}

export interface FoundDocument {
  kind: 'document';
  /** Lasting, and unique across the service: add the customer where numbers are per customer. */
  reference: string;
  /** The service's own name for it. Its file is named after its fields. */
  name: string;
  facts?: DocumentFacts;
  /** The domain that it is from, where the service's name says nothing of that. */
  site?: string;
  /** It may be anything: what is not a PDF, or reads as terms, is left out. */
  unsorted?: boolean;
  /** A whole mail, whose attachments and body may each give a paper. */
  isMail?: boolean;
  /** Called at most once, before the connector is resumed, and only for an unseen reference. */
  download(): Promise<Uint8Array>;
}

/** Yield the same account again for each further page of transactions. One left out is closed. */
export interface FoundBankAccount extends FetchedBankAccount {
  kind: 'bankAccount';
}

/** A mail that says that a bill waits on its sender's site. */
export interface FoundBillNotice {
  kind: 'billNotice';
  sender: string;
}

export type Found = FoundDocument | FoundBankAccount | FoundBillNotice;

export interface Connector {
  definition: Definition;
  /** No longer offered, though the accounts that use it still run. */
  unlisted?: boolean;
  /** Throws a `RunFailure`. Any other error ends the run as `failed`, and its text is dropped. */
  fetch(run: Run): AsyncIterable<Found>;
}

/** Carries a code and no text, since a provider's words may quote the credentials. */
export class RunFailure extends Failure<RunError> {
  constructor(
    code: RunError,
    readonly challenge?: Challenge
  ) {
    super(code);
  }
}

/** For the `code` of a connection that Node could not make. */
export function connectionFailure(code: string): RunFailure {
  const isCertificate = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY|INVALID_CA/.test(code);
  return new RunFailure(isCertificate ? 'badCertificate' : 'unreachable');
}
