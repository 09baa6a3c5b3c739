rules_version = '2';

// Everything is denied unless it is allowed here. The only client write is a user's own profile; Cloud Functions
// write everything else. A condition that cannot be evaluated, as for a signed-out request, denies.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // `account` is the user's `users` or `members` document, whose version `signOutEverywhere` increments.
    function isCurrentSession(account) {
      return request.auth.token.get('sessionVersion', 0) == account.get('sessionVersion', 0);
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['displayName', 'locale', 'lastProjectId', 'notificationSettings'])
          && user.displayName.matches('.{0,60}')
          && user.locale in ['ar', 'en']
          && (user.lastProjectId == null || user.lastProjectId.matches('[A-Za-z0-9_-]{1,128}'))
          && user.notificationSettings.keys().hasOnly(['handovers', 'assignments', 'messages', 'failedReplies', 'waitAlerts', 'waitAlertEmails'])
          && user.notificationSettings.values().hasOnly([true, false]);
      }

      allow get: if isUser(userId) && (resource == null || isCurrentSession(resource.data));
      allow update: if isUser(userId) && isCurrentSession(resource.data) && isValidProfile(request.resource.data);

      match /notifications/{notificationId} {
        allow list: if isUser(userId) && isCurrentSession(getUser());
      }
    }

    // The app listens to a user's memberships across projects, for the switcher and to learn of a revocation.
    match /{path=**}/members/{memberId} {
      allow list: if isUser(resource.data.userId) && isCurrentSession(getUser());
    }

    match /projects/{projectId} {
      function getMember() {
        return get(/databases/$(database)/documents/projects/$(projectId)/members/$(request.auth.uid)).data;
      }

      function getConversation(conversationId) {
        return get(/databases/$(database)/documents/projects/$(projectId)/conversations/$(conversationId)).data;
      }

      function isMember() {
        return getMember().status == 'active' && isCurrentSession(getMember());
      }

      function isOwner() {
        return getMember().role == 'owner';
      }

      function hasPermission(permission) {
        return isMember() && (isOwner() || permission in getMember().permissions);
      }

      function hasAllChannels() {
        return isOwner() || getMember().get('channelIds', null) == null;
      }

      function hasFullInboxScope() {
        return hasPermission('inbox') && (isOwner() || getMember().inboxScope == 'all');
      }

      function canReadAllConversations() {
        return hasAllChannels() && hasFullInboxScope();
      }

      function canAccessChannel(record) {
        return hasPermission('inbox') && (hasAllChannels() || record.channelId in getMember().channelIds);
      }

      function isInInboxScope(conversation) {
        return canAccessChannel(conversation)
          && (getMember().inboxScope == 'all' || conversation.status == 'waiting' || isUser(conversation.assigneeId));
      }

      allow get: if isMember();

      // A user may get their own member document after its deletion, so that a listener observes the removal.
      match /members/{memberId} {
        allow get: if isUser(memberId) && (resource == null || isMember());
        allow read: if hasPermission('team');
      }

      match /staff/{staffId} {
        allow read: if isMember();
      }

      match /channels/{channelId} {
        allow read: if isMember();
      }

      match /customers/{customerId} {
        allow read: if canReadAllConversations() || hasPermission('orders') || hasPermission('appointments');
        allow get: if hasFullInboxScope() && resource.data.channelIds.hasAny(getMember().channelIds);
      }

      match /conversations/{conversationId} {
        allow read: if canReadAllConversations() || isInInboxScope(resource.data);

        match /activities/{activityId} {
          allow read: if canReadAllConversations() || isInInboxScope(getConversation(conversationId));
        }

        // A draft's id is the permission of its record, which its prices and free slots require.
        match /recordDrafts/{permission} {
          allow get: if hasPermission(permission) && (canReadAllConversations() || isInInboxScope(getConversation(conversationId)));
        }

        match /messages/{messageId} {
          allow read: if canReadAllConversations() || isInInboxScope(getConversation(conversationId));
        }
      }

      match /faqEntries/{faqEntryId} {
        allow read: if hasPermission('settings') || hasPermission('inbox');
      }

      match /savedReplies/{savedReplyId} {
        allow read: if hasPermission('settings') || hasPermission('inbox');
      }

      match /catalogItems/{catalogItemId} {
        allow read: if hasPermission('settings') || hasPermission('inbox') || hasPermission('orders') || hasPermission('appointments');
      }

      match /orders/{orderId} {
        allow read: if hasPermission('orders');
      }

      match /appointments/{appointmentId} {
        allow read: if hasPermission('appointments');
      }

      match /assistantActions/{actionId} {
        function getActionPermission(kind) {
          return {
            'update_order': 'orders',
            'create_appointment': 'appointments',
            'move_appointment': 'appointments',
            'cancel_appointment': 'appointments',
            'send_message': 'inbox'
          }[kind];
        }

        allow read: if isUser(resource.data.userId) && hasPermission(getActionPermission(resource.data.kind))
          && (resource.data.kind != 'send_message' || hasAllChannels() || canAccessChannel(getConversation(resource.data.payload.recordId)));
      }

      match /alerts/{alertId} {
        allow read: if canAccessChannel(resource.data);
      }

      match /dailyStats/{date} {
        allow read: if hasPermission('analytics');
      }

      match /auditEvents/{auditEventId} {
        allow read: if hasPermission('team');
      }

      match /aiRequests/{aiRequestId} {
        allow read: if hasPermission('settings');
      }
    }
  }
}
