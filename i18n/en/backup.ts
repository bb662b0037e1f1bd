import { backupErrors } from '@/i18n/en/backupErrors';

export const backup = {
  errors: backupErrors,
  dateTime: '%{date} at %{time}',
  settings: {
    title: 'Your data',
    warning:
      'Your data is only on this phone. If you lose the phone, you lose anything you haven’t exported.',
    replay: 'Replay onboarding',
  },
  export: {
    title: 'Export backup',
    saveToDirectory: 'Save to a folder',
    saved: 'File saved to the folder you chose.',
    shareFailed: 'Couldn’t export the file. Check your free space and try again.',
    saveFailed: 'Couldn’t save to that folder. Try another one.',
    nothingReadable: 'None of the data could be read, so there’s nothing to save.',
  },
  offer: {
    title: 'Keep your progress safe',
    message:
      'Your review is saved, but only on this phone. A backup protects it if you lose the phone.',
    confirm: 'Export a backup',
    cancel: 'Not now',
  },
  import: {
    title: 'Import backup',
    checking: 'Checking the backup',
    saving: 'Restoring your data',
    file: {
      title: 'Import this backup?',
      date: 'Exported %{dateTime}',
      success: 'Backup imported.',
    },
    snapshot: {
      title: 'Restore this snapshot?',
      date: 'Saved %{dateTime}',
      success: 'Snapshot restored.',
    },
    roles: 'Roles',
    goals: 'Goals',
    completions: 'Check-ins',
    reviews: 'Reviews',
    statements: 'Purpose versions',
    omittedGoals: {
      one: '1 goal will be left out, because a role can have only 2 goals a week.',
      other: '%{count} goals will be left out, because a role can have only 2 goals a week.',
    },
    replacesData: 'This replaces everything in Weekstone. You can undo it from Snapshots.',
    replacesUnreadableData: 'This replaces the data that couldn’t be opened.',
    automaticBackupsOff: 'Automatic backups will be off. You can turn them on in Settings.',
    replacesNothing: 'This replaces everything in Weekstone.',
    confirm: 'Replace all data',
    failed: 'Couldn’t save it, so nothing was changed. Check your free space and try again.',
  },
  snapshots: {
    title: 'Snapshots',
    subtitle: 'Go back to an earlier day',
    message:
      'Weekstone keeps a copy from each of the last 7 days you used it, and from before an import. They stay on this phone, so they don’t replace a backup.',
    daily: '%{time} · Daily snapshot',
    import: '%{time} · Before import or restore',
    empty: 'There are no snapshots on this phone yet.',
    failed: 'Couldn’t read the snapshots. Close this and try again.',
  },
  automatic: {
    title: 'Automatic backups',
    off: 'Off',
    noBackup: 'No backup yet',
    succeededAt: 'Last backup %{dateTime}',
    failed: 'The last backup failed',
    failure:
      'The backup on %{dateTime} failed. The folder may be full, moved or no longer shared with Weekstone.',
    message:
      'Weekstone saves a backup to your folder after each review, and weekly while you use the app. It keeps its newest %{fileCount} and touches no other file.',
    tip: 'Pick a folder that syncs or is on a memory card, so your backups outlast this phone.',
    unnamedDirectory: 'The folder you chose',
    choose: 'Choose a folder',
    change: 'Change folder',
    turnOff: 'Turn off',
    pickFailed: 'Couldn’t open the folder picker. Please try again.',
  },
  erase: {
    title: 'Erase all data',
    confirmTitle: 'Erase all data?',
    message:
      'This removes your purpose, roles, goals, check-ins, reviews and snapshots from this phone. It can’t be undone. Backups you saved elsewhere are kept.',
    keyword: 'DELETE',
    field: 'Type DELETE to confirm',
    confirm: 'Erase everything',
    failed:
      'Couldn’t erase your data. It’s still here, but its snapshots may be gone. Please try again.',
  },
  recovery: {
    title: 'Your data couldn’t be opened',
    message:
      'Nothing changes until you choose what to do. Trying again or restarting your phone often helps.',
    retryFailed: 'Your data still couldn’t be opened.',
    restoreSection: 'Get your data back',
    snapshot: 'Restore a snapshot',
    snapshotDetail: 'A recent copy on this phone',
    import: 'Import a backup',
    importDetail: 'A file you saved earlier',
    rescueSection: 'Keep what’s there',
    share: 'Save unreadable data to a file',
    shareDetail: 'It may still hold your writing',
  },
};
