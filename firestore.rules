rules_version = '2';

// A client writes only its own Consent, LocationPoint, TrackingSession,
// DeviceStatus and TimeEntry documents, with exactly the fields of
// domain/schemas. Cloud Functions write everything else. A collection that is
// not matched here is private to the server.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Callers ----

    function getUser(userId) {
      return get(/databases/$(database)/documents/User/$(userId)).data;
    }

    // The User document decides `active` and `role`, because a token outlives
    // a deactivation or a role change by up to an hour.
    function isMemberOf(orgId) {
      let caller = getUser(request.auth.uid);
      return request.auth.token.orgId == orgId
        && caller.orgId == orgId
        && caller.active;
    }

    function isAdminOf(orgId) {
      return isMemberOf(orgId) && getUser(request.auth.uid).role == 'admin';
    }

    function isOwnerOf(data) {
      return data.userId == request.auth.uid && isMemberOf(data.orgId);
    }

    function isOwnerOrAdminOf(data) {
      return isOwnerOf(data) || isAdminOf(data.orgId);
    }

    // For a get of a missing document, which has no fields to test. Others are
    // refused, so that they cannot learn whether it exists.
    function canReadAbout(userId) {
      return isOwnerOrAdminOf({'userId': userId, 'orgId': getUser(userId).orgId});
    }

    // ---- Values ----

    // An operation on a value of another type is an error, which denies the request.

    // With every field also tested by name, this admits no other field.
    function hasFieldCount(data, fieldCount) {
      return data.size() == fieldCount;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // The prefix keeps one person from taking another's document id.
    function isOwnId(value) {
      return isId(value) && value.matches(request.auth.uid + '_.+');
    }

    function isMeasurement(value) {
      return value >= 0 && value <= 1000000000;
    }

    function isBattery(value) {
      return value == null || (value is int && value >= 0 && value <= 100);
    }

    // A phone's clock may be up to 24 hours ahead.
    function isPhoneTime(value) {
      return value <= request.time + duration.value(24, 'h');
    }

    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && parseDate(value).day() == int(value[8:10]);
    }

    // The range holds every shift of `workDate` in every time zone.
    function isNearWorkDate(time, workDate) {
      let offset = time - parseDate(workDate);
      return offset > duration.value(-1, 'd') && offset < duration.value(3, 'd');
    }

    function isTimeOfWorkDate(time, workDate) {
      return isPhoneTime(time) && isDate(workDate) && isNearWorkDate(time, workDate);
    }

    function isRepeat() {
      return request.resource.data == resource.data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // ---- Locations ----

    function getConsent(consentId) {
      return get(/databases/$(database)/documents/Consent/$(consentId)).data;
    }

    // `givenAt` is the server's time and `ts` the phone's, hence the tolerance.
    function isCoveredByConsent(ts, consent) {
      return ts >= consent.givenAt - duration.value(5, 'm')
        && (consent.withdrawnAt == null || ts <= consent.withdrawnAt);
    }

    function isAfterErasure(ts, erasedBefore) {
      return erasedBefore == null || ts > erasedBefore;
    }

    function isPermittedLocation(location, userId, consent) {
      return location.lat >= -90 && location.lat <= 90
        && location.lng >= -180 && location.lng <= 180
        && isMeasurement(location.accuracyM)
        && consent.userId == userId
        && isCoveredByConsent(location.ts, consent)
        && isAfterErasure(location.ts, getUser(userId).erasedBefore);
    }

    // ---- Written by their owner ----

    // Every upload writes LocationPoint and DeviceStatus. Their conditions start
    // with `resource == null ?`, because the emulator evaluates separate create
    // and update conditions once before it has loaded `resource` and once after.

    // These rules run 500 times for one batch. A batch may read 20 distinct
    // documents, so its points share one consent.
    match /User/{userId}/LocationPoint/{pointId} {
      function isValidPoint(point) {
        return hasFieldCount(point, 14)
          && isOwnerOf(point)
          && point.id == pointId
          && point.userId == userId
          && isId(pointId)
          && isId(point.sessionId)
          && isTimeOfWorkDate(point.ts, point.workDate)
          && (point.speedMps == null || isMeasurement(point.speedMps))
          && isBattery(point.battery)
          && point.stationary is bool
          && point.mocked is bool
          && isPermittedLocation(point, userId, getConsent(point.consentId));
      }

      allow read: if userId == request.auth.uid && isMemberOf(request.auth.token.orgId);
      allow create, update: if resource == null
        ? isValidPoint(request.resource.data)
        : isOwnerOf(resource.data) && isRepeat();
    }

    match /DeviceStatus/{userId} {
      function isValidPosition(position, consent) {
        return hasFieldCount(position, 5)
          && isPhoneTime(position.ts)
          && (position.bearingDeg == null
            || (position.bearingDeg >= 0 && position.bearingDeg <= 360))
          && consent.withdrawnAt == null
          && isPermittedLocation(position, userId, consent);
      }

      // `sentAt` has no upper bound: it is how the server learns of a wrong clock.
      function isValidStatus(status) {
        return hasFieldCount(status, 11)
          && isOwnerOf(status)
          && status.userId == userId
          && isId(status.deviceId)
          && status.state in ['tracking', 'stationary', 'paused', 'off']
          && (status.consentId == null || isOwnId(status.consentId))
          && isBattery(status.battery)
          && (status.sessionStartedAt == null || isPhoneTime(status.sessionStartedAt))
          && (status.workDate == null || isDate(status.workDate))
          && status.sentAt is timestamp
          && status.updatedAt == request.time
          && (status.position == null
            || isValidPosition(status.position, getConsent(status.consentId)));
      }

      // The document belongs to the phone that began the latest session. Any phone
      // may replace a session dated in the future, or a position whose consent is withdrawn.
      function canReplace(stored, status) {
        return status.deviceId == stored.deviceId
          || stored.sessionStartedAt == null
          || stored.sessionStartedAt > request.time
          || (status.sessionStartedAt != null && status.sessionStartedAt >= stored.sessionStartedAt)
          || (stored.consentId != null && getConsent(stored.consentId).withdrawnAt != null);
      }

      // An earlier phone changes only the fields that start the processing of its points.
      function canUpdate(stored, status) {
        return canReplace(stored, status) || changesOnly(['workDate', 'sentAt', 'updatedAt']);
      }

      allow get: if resource == null && canReadAbout(userId);
      allow read: if isOwnerOrAdminOf(resource.data);
      allow create, update: if resource == null
        ? isValidStatus(request.resource.data)
        : isValidStatus(request.resource.data) && canUpdate(resource.data, request.resource.data);
    }

    match /Consent/{consentId} {
      // Mirrors getCurrentTerms in domain/consent/consent-status.ts.
      function getCurrentTerms(settings, user) {
        let hours = user.teamId == null ? settings : settings.teamHours.get(user.teamId, settings);
        return {
          'workDays': hours.workDays,
          'workStart': hours.workStart,
          'workEnd': hours.workEnd,
          'intervalSec': settings.intervalSec,
          'distanceFilterM': settings.distanceFilterM,
          'retentionDays': settings.retentionDays
        };
      }

      function isValidNewConsent(consent) {
        let settings = get(/databases/$(database)/documents/Settings/$(consent.orgId)).data;
        let user = getUser(request.auth.uid);
        return hasFieldCount(consent, 8)
          && consent.id == consentId
          && isOwnId(consentId)
          && consent.version == settings.consentVersion
          && consent.hoursVersion == user.hoursVersion
          && consent.terms == getCurrentTerms(settings, user)
          && consent.givenAt == request.time
          && consent.withdrawnAt == null;
      }

      // A retry after a lost response has a new `givenAt`. Later, the record is fixed.
      function isRetriedConsent(consent) {
        return resource.data.withdrawnAt == null
          && request.time < resource.data.givenAt + duration.value(5, 'm')
          && changesOnly(['givenAt'])
          && isValidNewConsent(consent);
      }

      // Any time passes, whatever the phone's clock. Once set, it never moves later.
      function isWithdrawal(consent) {
        return changesOnly(['withdrawnAt'])
          && consent.withdrawnAt is timestamp
          && (resource.data.withdrawnAt == null
            || consent.withdrawnAt <= resource.data.withdrawnAt);
      }

      allow get: if resource == null && canReadAbout(consentId.split('_')[0]);
      allow read: if isOwnerOrAdminOf(resource.data);
      allow create: if isOwnerOf(request.resource.data)
        && isValidNewConsent(request.resource.data);
      allow update: if isOwnerOf(resource.data)
        && (isRepeat()
          || isWithdrawal(request.resource.data)
          || isRetriedConsent(request.resource.data));
    }

    match /TrackingSession/{sessionId} {
      function hasValidEnd(session) {
        return session.endedAt == null
          ? session.endReason == null
          : isPhoneTime(session.endedAt)
            && session.endedAt >= session.startedAt
            && session.endReason in
              ['user', 'workEnd', 'consentWithdrawn', 'permissionLost', 'interrupted'];
      }

      function isValidSession(session) {
        return hasFieldCount(session, 9)
          && session.id == sessionId
          && isOwnId(sessionId)
          && isId(session.deviceId)
          && isId(session.consentId)
          && getConsent(session.consentId).userId == request.auth.uid
          && isTimeOfWorkDate(session.startedAt, session.workDate)
          && hasValidEnd(session);
      }

      function isEnding(session) {
        return resource.data.endedAt == null
          && changesOnly(['endedAt', 'endReason'])
          && hasValidEnd(session);
      }

      allow read: if isOwnerOrAdminOf(resource.data);
      allow create: if isOwnerOf(request.resource.data) && isValidSession(request.resource.data);
      allow update: if isOwnerOf(resource.data) && (isRepeat() || isEnding(request.resource.data));
    }

    match /TimeEntry/{entryId} {
      // A break is stored with its planned end, which lies in the future.
      function hasValidEnd(entry) {
        return entry.endedAt == null
          ? entry.kind == 'manual'
          : entry.endedAt is timestamp
            && entry.endedAt >= entry.startedAt
            && isNearWorkDate(entry.endedAt, entry.workDate)
            && (entry.kind == 'break' || isPhoneTime(entry.endedAt));
      }

      function isValidEntry(entry) {
        return hasFieldCount(entry, 7)
          && entry.id == entryId
          && isOwnId(entryId)
          && entry.kind in ['manual', 'break']
          && isTimeOfWorkDate(entry.startedAt, entry.workDate)
          && hasValidEnd(entry);
      }

      function isEnding(entry) {
        return changesOnly(['endedAt'])
          && hasValidEnd(entry)
          && (resource.data.endedAt == null
            || (entry.kind == 'break' && entry.endedAt < resource.data.endedAt));
      }

      allow read: if isOwnerOrAdminOf(resource.data);
      allow create: if isOwnerOf(request.resource.data) && isValidEntry(request.resource.data);
      allow update: if isOwnerOf(resource.data) && (isRepeat() || isEnding(request.resource.data));
    }

    // ---- Written by the server, read by the owner and admins ----

    match /User/{userId} {
      // Also after deactivation or deletion, so that the app can say why access ended.
      allow get: if userId == request.auth.uid;
      allow read: if isAdminOf(resource.data.orgId);
    }

    match /Attendance/{attendanceId} {
      allow get: if resource == null && canReadAbout(attendanceId.split('_')[0]);
      allow read: if isOwnerOrAdminOf(resource.data);
    }

    match /Correction/{correctionId} {
      allow read: if isOwnerOrAdminOf(resource.data);
    }

    match /GeofenceEvent/{eventId} {
      allow read: if isOwnerOrAdminOf(resource.data);
    }

    // ---- Written by the server, read by the owner alone ----

    // Admins read routes and stops through getDailyRoute, which records a RouteView.
    match /DailyRoute/{routeId} {
      allow read: if isOwnerOf(resource.data);
    }

    match /Stop/{stopId} {
      allow read: if isOwnerOf(resource.data);
    }

    match /RouteView/{viewId} {
      allow read: if isOwnerOf(resource.data);
    }

    match /PushMessage/{messageId} {
      allow read: if isOwnerOf(resource.data);
    }

    // ---- Written by the server, read by every member ----

    match /Organisation/{orgId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /Settings/{orgId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /SettingsRevision/{revisionId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    // ---- Written by the server, read by admins ----

    match /Team/{teamId} {
      allow read: if isAdminOf(resource.data.orgId);
    }

    match /Geofence/{geofenceId} {
      allow read: if isAdminOf(resource.data.orgId);
    }

    match /Invite/{code} {
      allow read: if isAdminOf(resource.data.orgId);
    }

    match /PeriodEvent/{eventId} {
      allow read: if isAdminOf(resource.data.orgId);
    }
  }
}
