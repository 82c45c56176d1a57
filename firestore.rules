rules_version = '2';

// Everything without a match is denied. Cloud Functions use the Admin SDK and bypass these rules.
// The ranges repeat core/src/users/user.ts; test/rules checks that the two agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isMember(groupId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/groups/$(groupId)/memberships/$(request.auth.uid));
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isOptionalInteger(value, min, max) {
      return value == null || (value is int && value >= min && value <= max);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasValidPreferences(user) {
      return isText(user.displayName, 40)
        && user.sport in ['ride', 'run', 'walk']
        && user.units in ['metric', 'imperial']
        && isText(user.timeZone, 64);
    }

    function isValidNewUser(user, uid) {
      return user.keys().hasOnly([
          'id', 'authSubject', 'createdAt', 'displayName', 'sport', 'units', 'timeZone',
          'weightKg', 'ftpW', 'maxHr', 'thresholdPaceSecPerKm'
        ])
        && user.id is string && user.id.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
        && user.authSubject == uid
        && user.createdAt is string && user.createdAt.matches('[0-9]{4}-[0-9-]{5}T[0-9:.]{12}Z')
        && hasValidPreferences(user)
        && user.weightKg is number && user.weightKg >= 25 && user.weightKg <= 250
        && isOptionalInteger(user.ftpW, 40, 700)
        && isOptionalInteger(user.maxHr, 100, 240)
        && isOptionalInteger(user.thresholdPaceSecPerKm, 150, 1200);
    }

    function isEraseRunning(uid) {
      let requestPath = /databases/$(database)/documents/deletionRequests/$(uid);
      return exists(requestPath) && get(requestPath).data.state == 'erasing';
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isOwner(uid)
        && isValidNewUser(request.resource.data, uid)
        && !isEraseRunning(uid);
      allow update: if isOwner(uid)
        && changesOnly(['displayName', 'sport', 'units', 'timeZone'])
        && hasValidPreferences(request.resource.data);

      match /{collection}/{documentId} {
        allow read: if isOwner(uid) && collection in [
          'activities', 'streams', 'yearSummaries', 'status', 'bests', 'medals', 'sourceLinks',
          'coachMessages', 'friendships', 'groupMemberships', 'climbRaces', 'routes', 'stories',
          'leaderboardRows', 'feed'
        ];
      }

      match /routes/{routeId} {
        allow update: if isOwner(uid)
          && changesOnly(['name'])
          && isText(request.resource.data.name, 80);
        allow delete: if isOwner(uid);
      }

      match /stories/{storyId} {
        allow delete: if isOwner(uid);
      }
    }

    match /groups/{groupId} {
      allow get: if isMember(groupId) || (request.auth != null && resource.data.private == false);
      allow list: if request.auth != null && resource.data.private == false;

      match /{collection}/{documentId} {
        allow read: if isMember(groupId) && collection in [
          'memberships', 'leaderboardRows', 'feed', 'territoryTiles', 'territorySummaries',
          'invites', 'gauntlets'
        ];
      }

      match /gauntlets/{gauntletId}/entries/{memberUid} {
        allow read: if isMember(groupId);
      }
    }
  }
}
