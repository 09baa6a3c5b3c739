export const attachmentsEn = {
  units: { gigabytes: '{{amount}} GB', megabytes: '{{amount}} MB', kilobytes: '{{amount}} KB' },
  notice: {
    warning: 'Storage is almost full.',
    full: 'Storage is full. New files are not saved.',
    action: 'Free space',
  },
  usage: {
    title: 'Used',
    amount: '{{used}} of {{quota}}',
    normal: 'The photos, voice notes, videos and documents in your conversations.',
    warning: 'Once it is full, new photos and voice notes are not saved. Text messages are not affected.',
    full: 'New photos and voice notes are not saved. Free space, and we fetch those of the last 7 days.',
  },
  oldFiles: {
    title: 'Delete old files',
    description: 'Conversations and their text stay. Only the files are deleted.',
    ages: { days365: 'a year', days180: '6 months', days90: '3 months', days30: 'a month' },
    olderThan: 'Older than {{age}}',
    fileCount_one: '1 file',
    fileCount_other: '{{amount}} files',
    totals: '{{files}} · {{size}}',
    none: 'No files',
    deleteLabel: 'Delete files older than {{age}}',
    confirmTitle: 'Delete files older than {{age}}?',
    confirmMessage: 'This deletes {{files}} for the whole team and frees {{size}}. It cannot be undone.',
    deleting: 'Deleting… You can leave this screen.',
  },
} as const;
