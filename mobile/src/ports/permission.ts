/** `undetermined`: a request shows the system prompt. `denied`: the user refused; offer Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
