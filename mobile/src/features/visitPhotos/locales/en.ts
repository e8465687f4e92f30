export const en = {
  title: 'Photos',
  add: 'Add photos',
  photo: 'Photo {{number}} of {{total}}',
  state: {
    pending: 'waiting to upload',
    done: 'uploaded',
    failed: 'upload failed',
    notFetched: 'not loaded',
  },
  unreadable_one: 'One file is not a photo that can be opened, so it was left out.',
  unreadable_other: '{{count}} files are not photos that can be opened, so they were left out.',
  surplus_one: 'A visit holds {{max}} photos, so the last one was left out.',
  surplus_other: 'A visit holds {{max}} photos, so the last {{count}} were left out.',
  failed_one: 'A photo was not uploaded.',
  failed_other: '{{count}} photos were not uploaded.',
  reason: {
    visit_full: 'A visit holds {{perVisit}} photos, and another device added some. Delete one first.',
    account_full: 'An account holds {{perAccount, number}} photos. Delete some first.',
    premium_required: 'Uploading needs Premium.',
    file_missing: 'The file is gone from this phone. Delete the photo and add it again.',
    other: 'The connection or the server failed. Nothing was lost from this phone.',
  },
  retry: 'Upload again',
  remove: {
    action: 'Delete photo',
    question: 'Delete this photo from the visit? Your gallery is not changed.',
  },
};
