/** How a picker treats the address book's numbers. Every number is in E.164. */
export interface ContactSelection {
  /** When present, rows are checkboxes; otherwise they are buttons. */
  isChecked?: (number: string) => boolean;
  /** Returns the text that explains why `number` cannot be selected, if it cannot. */
  getUnavailableReason?: (number: string) => string | undefined;
  onSelect: (number: string, contactName: string) => void;
}
