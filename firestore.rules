rules_version = '2';

// What no rule allows is denied. Only a document's owner writes it; everything else, roles
// included, is written by the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function claimedRole() {
      return request.auth == null ? null : request.auth.token.get('role', null);
    }

    // Support agents are partners too.
    function isPartner() {
      return claimedRole() in ['partner', 'support'];
    }

    // A token outlives a demotion by up to an hour, so the stored role must agree.
    function isSupport() {
      return claimedRole() == 'support'
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'support';
    }

    function hasPhone(phone) {
      return isPartner() && phone == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.phone;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function readsSubmission() {
      return isUser(resource.data.submittedBy) || isSupport();
    }

    function withdrawsSubmission() {
      return isUser(resource.data.submittedBy)
        && changesOnly(['status'])
        && resource.data.status == 'pending'
        && request.resource.data.status == 'withdrawn';
    }

    match /links/{key} {
      allow read: if true;
    }

    match /registrationRequests/{id} {
      allow read: if readsSubmission();
      allow update: if withdrawsSubmission();
    }

    match /consents/{id} {
      allow read: if isUser(resource.data.subject) || isSupport() || hasPhone(resource.data.subject);
    }

    match /consentStates/{uid} {
      allow get: if isUser(uid) || isSupport();
    }

    function isTextUpTo(value, most) {
      return value is string && value.trim().size() > 0 && value.size() <= most;
    }

    function leavesAlone(field) {
      return !(field in request.resource.data.diff(resource.data).affectedKeys());
    }

    function isSoundProfile(user) {
      return (leavesAlone('fullName') || isTextUpTo(user.fullName, 100))
        && (leavesAlone('email') || user.email == null
          || (isTextUpTo(user.email, 254) && user.email.matches('[^@\\s,;<>]+@[^@\\s,;<>]+[.][^@\\s,;<>]+')))
        && (leavesAlone('partnerId') || user.partnerId == null
          || (isTextUpTo(user.partnerId, 32) && user.partnerId.matches('[\\p{L}\\p{N}][\\p{L}\\p{N}-]*')))
        && (leavesAlone('locale') || user.locale in ['ru', 'en'])
        && (leavesAlone('blockedIds')
          || (user.blockedIds is list && user.blockedIds.size() <= 200 && user.blockedIds.join('').size() <= 200 * 128));
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['fullName', 'email', 'partnerId', 'locale', 'blockedIds'])
        && isSoundProfile(request.resource.data);
    }

    match /chats/{chatId} {
      function chatPath() {
        return /databases/$(database)/documents/chats/$(chatId);
      }

      function isThread() {
        return chatId.matches('support-.+');
      }

      // By its id, so that a person can listen to their thread before it exists.
      function isOwnThread() {
        return request.auth != null && chatId == 'support-' + request.auth.uid;
      }

      function answersThread() {
        return isThread() && !isOwnThread() && isSupport();
      }

      function isMemberOf(chat) {
        return isPartner() && chat.kind == 'business' && request.auth.uid in chat.memberIds;
      }

      function ownsChat() {
        return isMemberOf(resource.data) && isUser(resource.data.ownerId);
      }

      function readsChat() {
        return isThread() ? isOwnThread() || isSupport() : isMemberOf(get(chatPath()).data);
      }

      // Nothing is written under a chat that has been erased.
      function takesPart() {
        return readsChat() && (!isThread() || exists(chatPath()));
      }

      // The number is CONSENT_VERSION.
      function agreedToChat() {
        return get(/databases/$(database)/documents/consentStates/$(request.auth.uid))
          .data.purposes.supportChat == 1;
      }

      allow get: if isThread()
        ? isOwnThread() || isSupport()
        : (resource == null ? isPartner() : isMemberOf(resource.data));
      allow list: if isMemberOf(resource.data) || (resource.data.kind == 'support' && isSupport());
      allow update: if ownsChat() && changesOnly(['title']) && isTextUpTo(request.resource.data.title, 80);
      allow delete: if ownsChat();

      // Takes a failed message's id, so that a commit of it which is still in flight is refused.
      function isTombstone(data) {
        return data.keys().hasOnly(['senderId', 'fromSupport']);
      }

      function isNewMessage(data) {
        return data.keys().hasOnly(['senderId', 'fromSupport', 'text', 'sentAt'])
          && data.sentAt == request.time
          && isTextUpTo(data.text, 2000);
      }

      match /messages/{clientId} {
        allow read: if readsChat();
        allow create: if takesPart()
          && (!isOwnThread() || agreedToChat())
          && isUser(request.resource.data.senderId)
          && request.resource.data.fromSupport == answersThread()
          && (isTombstone(request.resource.data) || isNewMessage(request.resource.data));
        allow delete: if isUser(resource.data.senderId) && isTombstone(resource.data);
      }

      function isValidMarkerWrite(uid) {
        return isUser(uid)
          && takesPart()
          && request.resource.data.keys().hasOnly(['uid', 'readAt'])
          && request.resource.data.uid == uid
          && request.resource.data.readAt <= request.time
          && (resource == null || request.resource.data.readAt >= resource.data.readAt);
      }

      match /threadMarkers/{uid} {
        allow read: if readsChat();
        allow create, update: if isThread() && isValidMarkerWrite(uid);
      }

      match /readMarkers/{uid} {
        allow read: if readsChat();
        allow create, update: if !isThread() && isValidMarkerWrite(uid);
      }
    }

    match /savedReplies/{id} {
      allow read: if isSupport();
    }

    // Guests get the latest posts as one document, since a cursor can page past any query limit.
    match /feeds/news {
      allow get: if true;
    }

    match /chats/info/messages/{id} {
      allow read: if isPartner();
    }

    // A code is checked by the functions: holding one opens no document.
    match /invitations/{code} {
      allow read: if isUser(resource.data.ownerId);
      allow update: if isUser(resource.data.ownerId)
        && changesOnly(['revoked', 'label'])
        && request.resource.data.revoked in [true, resource.data.revoked]
        && (request.resource.data.label == null || isTextUpTo(request.resource.data.label, 60));
    }

    match /firstLine/{id} {
      allow read: if isUser(resource.data.sponsorUid);
    }

    // Holds the person's phone, so their sponsor cannot read it.
    match /sponsorships/{id} {
      allow read: if hasPhone(resource.data.phone);
    }

    match /centres/{id} {
      allow read: if true;
    }

    match /officeSubmissions/{id} {
      allow read: if readsSubmission();
      allow update: if withdrawsSubmission();
    }
  }
}
