rules_version = '2';

// The app reaches Firestore only through the functions, whose Admin SDK skips these rules. They
// hold anyone who comes directly to the same terms. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents/libraries/{libraryId} {
    function libraryPath() {
      return /databases/$(database)/documents/libraries/$(libraryId);
    }

    function recordPath(recordId) {
      return /databases/$(database)/documents/libraries/$(libraryId)/records/$(recordId);
    }

    function isDeviceOf(library) {
      return request.auth != null && request.auth.uid in library.devices;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The cursor and the count of bytes move only with one record, whose own rule checks both.
    function accountsForOneRecord(library) {
      return changesOnly(['cursor', 'usedBytes', 'lastRecordId'])
        && library.cursor == resource.data.cursor + 1
        && getAfter(recordPath(library.lastRecordId)).data.position == library.cursor;
    }

    allow get: if isDeviceOf(resource.data);
    allow update: if isDeviceOf(resource.data) && accountsForOneRecord(request.resource.data);

    match /records/{recordId} {
      function isOwner(record, library) {
        return record.ownerId == library.devices[request.auth.uid].memberId;
      }

      function isWellFormed(version) {
        return version.keys().hasOnly(
            ['recordId', 'revision', 'writerId', 'edit', 'updatedAt', 'deleted', 'epoch', 'data'])
          && version.recordId == recordId
          && version.revision is int
          && version.writerId.matches('[\\w-]{1,100}')
          && version.edit is int
          && version.updatedAt is number
          && version.deleted is bool
          && version.epoch is int
          && version.data.size() <= 80000
          && version.data.matches('[A-Za-z0-9+/=]*');
      }

      // Only the functions keep count of a file's users, so only they attach files.
      function isPlainStart(record) {
        return record.keys().hasOnly(
            ['id', 'ownerId', 'position', 'version', 'cappedUpdatedAt', 'fileIds', 'takenEdits'])
          && recordId.matches('[\\w-]{1,100}')
          && record.id == recordId
          && record.version.revision == 1
          && record.fileIds == []
          && record.takenEdits == [];
      }

      function isNextRevision(record) {
        return changesOnly(['position', 'version', 'cappedUpdatedAt'])
          && record.version.revision == resource.data.version.revision + 1;
      }

      function isAccountedFor(record, before, after) {
        let growth = resource == null
          ? record.version.data.size() + 500
          : record.version.data.size() - resource.data.version.data.size();
        return record.position == before.cursor + 1
          && after.cursor == record.position
          && after.lastRecordId == recordId
          && after.usedBytes == before.usedBytes + growth
          && (growth <= 0 || after.usedBytes <= before.allowanceBytes);
      }

      function mayWrite(record, library) {
        return isDeviceOf(library)
          && isOwner(record, library)
          && isWellFormed(record.version)
          && record.cappedUpdatedAt <= request.time.toMillis()
          && (resource == null ? isPlainStart(record) : isNextRevision(record))
          && isAccountedFor(record, library, getAfter(libraryPath()).data);
      }

      allow read: if isDeviceOf(get(libraryPath()).data);
      // Never delete: a deletion is a sealed version, which other devices must hear of.
      allow create, update: if mayWrite(request.resource.data, get(libraryPath()).data);
    }

    match /files/{file} {
      allow read: if isDeviceOf(get(libraryPath()).data);
    }

    match /chunks/{chunk} {
      allow read: if isDeviceOf(get(libraryPath()).data);
    }
  }
}
