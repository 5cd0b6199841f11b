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
      allow read: if isUser(resource.data.subject) || isSupport();
    }

    match /consentStates/{uid} {
      allow get: if isUser(uid) || isSupport();
    }
  }
}
