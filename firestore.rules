rules_version = '2';

// Whatever no rule allows is denied. In particular `reports`, `reviewKeys` and
// `hiddenMessageBodies` have no rule: only Cloud Functions and moderators access them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its user by up to an hour, so every write requires the user document.
    function canWriteAs(userId) {
      return isCaller(userId) && getAccount().deletionStartedAt == null;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The pattern counts code points, as the schemas in domain/ do; size() counts UTF-16 units.
    // Text is blank when it has only separators (Z), control (Cc) and format (Cf) characters.
    function isValidText(text, maxLength) {
      return text is string
        && text.matches('(?s).{1,' + string(maxLength) + '}')
        && !text.matches('[\\p{Z}\\p{Cc}\\p{Cf}]*');
    }

    function getMemberPath(roomId) {
      return /databases/$(database)/documents/chatRooms/$(roomId)/members/$(request.auth.uid);
    }

    function isMember(roomId) {
      return isSignedIn() && exists(getMemberPath(roomId));
    }

    match /users/{userId} {
      allow get: if isCaller(userId);
      allow update: if canWriteAs(userId)
        && getChangedFields().hasOnly(['autoCheck', 'lastSeenAt'])
        && request.resource.data.autoCheck is bool
        && request.resource.data.lastSeenAt in [resource.data.lastSeenAt, request.time];
    }

    match /referrals/{referralId} {
      allow read: if isCaller(resource.data.ownerId);
      allow update: if canWriteAs(resource.data.ownerId)
        && getChangedFields().hasOnly(['label'])
        && isValidText(request.resource.data.label, 30);
    }

    match /readings/{readingId} {
      allow read: if isCaller(resource.data.ownerId);
    }

    match /facilities/{facilityId} {
      allow get: if isSignedIn();
    }

    match /reviews/{reviewId} {
      allow read: if isCaller(resource.data.userId);
      allow read: if isSignedIn()
        && resource.data.hidden == false
        && resource.data.facilityId in getAccount().facilityIds;
    }

    match /chatRooms/{roomId} {
      allow get: if isMember(roomId);
    }

    match /chatRooms/{roomId}/members/{userId} {
      allow get: if isCaller(userId);
      allow read: if isMember(roomId);
    }

    match /chatRooms/{roomId}/messages/{messageId} {
      // A hidden message is readable again once `redactHiddenMessage` has emptied its body.
      function isReadable(message) {
        return message.hidden == false || message.body == '';
      }

      // The sender chooses the id, and `reportContent` accepts only ids of this form.
      function hasReportableId() {
        return messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
      }

      function isValidMessage(message) {
        return message.keys().hasOnly(['roomId', 'userId', 'body', 'createdAt', 'hidden'])
          && message.roomId == roomId
          && message.createdAt == request.time
          && message.hidden == false
          && isValidText(message.body, 1000);
      }

      // Without the path comparison, one rate limit write would admit a whole batch of messages.
      function isRecordedInRateLimit() {
        let rateLimit = getAfter(/databases/$(database)/documents/rateLimits/$(request.auth.uid)).data;
        return rateLimit.lastMessageAt == request.time
          && rateLimit.lastMessagePath == /databases/$(database)/documents/chatRooms/$(roomId)/messages/$(messageId);
      }

      allow read: if isMember(roomId) && isReadable(resource.data);
      // A retried send reads its message id to learn whether the first attempt was stored.
      allow get: if isMember(roomId) && resource == null;
      allow create: if canWriteAs(request.resource.data.userId)
        && getAccount().banned == false
        && request.time < get(getMemberPath(roomId)).data.writableUntil
        && hasReportableId()
        && isValidMessage(request.resource.data)
        && isRecordedInRateLimit();
      allow delete: if canWriteAs(resource.data.userId)
        && request.time < resource.data.createdAt + duration.value(5, 'm');
    }

    match /rateLimits/{userId} {
      // The getAfter() comparison holds only when the same request creates the message.
      function isValidRateLimit(rateLimit) {
        return rateLimit.keys().hasOnly(['lastMessageAt', 'lastMessagePath'])
          && rateLimit.lastMessageAt == request.time
          && getAfter(rateLimit.lastMessagePath).data.createdAt == request.time;
      }

      allow get: if isCaller(userId);
      allow create, update: if canWriteAs(userId)
        && isValidRateLimit(request.resource.data)
        && (resource == null || request.time >= resource.data.lastMessageAt + duration.value(2, 's'));
    }
  }
}
