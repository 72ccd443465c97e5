export type Permission = 'camera' | 'microphone' | 'localNetwork';

/** `undetermined` means that a request will show the system's prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  /** Android hides the foreground service's notification without it. Nothing depends on the answer. */
  requestNotifications(): Promise<void>;
  openSettings(): void;
}
