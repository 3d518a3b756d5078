rules_version = '2';

// A client writes only documents that its user created. Whatever has no `allow` below, such as
// roles, plans, phases and workflow status, is written by a Cloud Function.
service cloud.firestore {
  match /databases/{database}/documents/orgs/{orgId} {

    // Who is asking

    // Claims can outlive a role change by an hour, so they must match the user document.
    function isMember() {
      return request.auth != null
        && request.auth.token.get('orgId', null) == orgId
        && matchesClaims(get(/databases/$(database)/documents/orgs/$(orgId)/users/$(request.auth.uid)).data);
    }

    function matchesClaims(user) {
      return user.deletedAt == null && user.role == request.auth.token.role;
    }

    function isPlanWritable() {
      let planExpiresAt = get(/databases/$(database)/documents/orgs/$(orgId)).data.planExpiresAt;
      return planExpiresAt != null
        && request.time < timestamp.value(planExpiresAt) + duration.value(7, 'd');
    }

    function canWrite() {
      return isMember() && isPlanWritable();
    }

    function isManager() {
      return request.auth.token.role in ['owner', 'admin'];
    }

    function hasLandRole() {
      return request.auth.token.role in ['owner', 'admin', 'landman', 'surveyor'];
    }

    function hasPlantRole() {
      return request.auth.token.role in ['owner', 'admin', 'operator', 'contractor'];
    }

    function isContributor() {
      return request.auth.token.role != 'viewer';
    }

    // Ownership

    function hasValidStamp(data) {
      return data.syncedAt == request.time
        && isId(data.mutationId)
        && data.updatedAt is int
        && data.updatedAt <= request.time.toMillis() + 5 * 60 * 1000;
    }

    function isOwnCreate(ownerField, fields) {
      let data = request.resource.data;
      return data[ownerField] == request.auth.uid
        && data.deletedAt == null
        && hasValidStamp(data)
        && data.keys().toSet()
          == fields.concat([ownerField, 'updatedAt', 'syncedAt', 'mutationId', 'deletedAt']).toSet();
    }

    // A tombstone is final, and an older write never replaces a newer one.
    function isUpdateOf(fields) {
      let data = request.resource.data;
      return resource.data.deletedAt == null
        && hasValidStamp(data)
        && data.updatedAt > resource.data.updatedAt
        && data.deletedAt in [null, data.updatedAt]
        && data.diff(resource.data).affectedKeys()
          .hasOnly(fields.concat(['updatedAt', 'syncedAt', 'mutationId']));
    }

    function isOwnUpdate(ownerField, fields) {
      return resource.data[ownerField] == request.auth.uid && isUpdateOf(fields);
    }

    // A new document has these values in the fields that only the server changes.
    function startsWith(state) {
      return request.resource.data.diff(state).unchangedKeys().size() == state.size();
    }

    // Values

    function isText(value, minSize, maxSize) {
      return value is string && value.size() >= minSize && value.size() <= maxSize;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isMap(value, maxSize) {
      return value is map && value.size() <= maxSize;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isGeoJson(value) {
      return isText(value, 2, 900000);
    }

    function isPoint(value) {
      return isMap(value, 4)
        && isNumber(value.latitude, -90, 90)
        && isNumber(value.longitude, -180, 180);
    }

    // The organisation

    allow get: if isMember();

    match /users/{userId} {
      allow read: if isMember();
      allow update: if isMember() && userId == request.auth.uid
        && isUpdateOf(['displayName'])
        && isText(request.resource.data.displayName, 1, 80);
    }

    match /templates/{templateId} {
      allow read: if isMember();
    }

    match /invitations/{invitationId} {
      allow read: if isMember() && isManager();
    }

    match /auditEntries/{entryId} {
      allow read: if isMember() && isManager();
    }

    match /projects/{projectId} {
      function isValidProject(data) {
        return data.orgId == orgId
          && data.createdAt is int
          && isText(data.name, 1, 80)
          && data.technology in ['wind', 'solar', 'hybrid']
          && isNumber(data.capacityMw, 0.1, 5000)
          && isText(data.boundary, 2, 50000)
          && isText(data.timeZone, 1, 64)
          && (data.screening == null
            || data.screening.keys().toSet() == ['weights', 'wind', 'solar'].toSet());
      }

      allow read: if isMember();
      // 'org' is the scope id of the organisation's own collections.
      allow create: if canWrite() && isManager() && isValidProject(request.resource.data)
        && isId(projectId) && projectId != 'org'
        && startsWith({'phase': 'screening', 'phaseStartTimes': {}, 'flightIntervalDays': null,
          'openIssueCount': 0, 'summary': null})
        && isOwnCreate('createdBy', ['orgId', 'createdAt', 'name', 'technology', 'capacityMw',
          'boundary', 'timeZone', 'screening', 'phase', 'phaseStartTimes', 'flightIntervalDays',
          'openIssueCount', 'summary']);
      allow update: if canWrite() && isManager() && isValidProject(request.resource.data)
        && isOwnUpdate('createdBy', ['name', 'technology', 'capacityMw', 'boundary', 'timeZone',
          'screening']);

      // The documents of a project

      function getProject() {
        return get(/databases/$(database)/documents/orgs/$(orgId)/projects/$(projectId)).data;
      }

      // Phones use `id` in file names.
      function canWriteChild(id) {
        return canWrite() && isId(id)
          && getProject().deletedAt == null
          && request.resource.data.projectId == projectId
          && request.resource.data.get('createdAt', 0) is int;
      }

      function isAssetPhase() {
        return getProject().phase in ['construction', 'operation', 'decommissioned'];
      }

      match /{collection}/{id} {
        allow read: if isMember();
      }

      match /sites/{id} {
        function isValid(data) {
          return canWriteChild(id) && hasLandRole()
            && isText(data.name, 1, 80)
            && isGeoJson(data.geometry)
            && isNumber(data.areaHa, 0, 100000000);
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'status': 'candidate', 'rejectionReason': null, 'score': null,
            'metrics': {}, 'metricSources': {}, 'manualMetrics': {}, 'manualMetricSources': {},
            'weights': null, 'constraintsFetchedAt': null, 'screenedGeometryHash': null})
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'name', 'geometry', 'areaHa',
            'status', 'rejectionReason', 'score', 'metrics', 'metricSources', 'manualMetrics',
            'manualMetricSources', 'weights', 'constraintsFetchedAt', 'screenedGeometryHash']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['name', 'geometry', 'areaHa', 'deletedAt']);
      }

      match /constraintLayers/{id} {
        function isValid(data) {
          return canWriteChild(id) && hasLandRole()
            && isText(data.name, 1, 80)
            && data.kind in ['protectedAreas', 'dwellings', 'roads', 'powerLines', 'exclusions']
            && data.origin in ['import', 'partial', 'sketch']
            && isGeoJson(data.features);
        }

        allow create: if isValid(request.resource.data)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'name', 'kind', 'origin',
            'features']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['name', 'kind', 'origin', 'features', 'deletedAt']);
      }

      match /parcels/{id} {
        function isValid(data) {
          return canWriteChild(id) && hasLandRole()
            && isText(data.parcelNumber, 1, 80)
            && isText(data.ownerRef, 0, 500)
            && isGeoJson(data.geometry);
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'leaseStatus': 'unknown', 'contact': null, 'accessNotes': '',
            'followUpDate': null, 'assigneeId': null, 'fieldEdits': {}})
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'parcelNumber', 'ownerRef',
            'geometry', 'leaseStatus', 'contact', 'accessNotes', 'followUpDate', 'assigneeId',
            'fieldEdits']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['parcelNumber', 'ownerRef', 'geometry', 'deletedAt']);
      }

      // A record is locked once it is created.
      match /records/{id} {
        function isInspection(data) {
          return data.assetId != null && 'condition' in data.values;
        }

        function isValid(data) {
          return canWriteChild(id) && isContributor()
            && isId(data.templateId)
            && data.templateVersion is int
            && isOptionalId(data.parcelId)
            && isOptionalId(data.assetId)
            && isOptionalId(data.correctsRecordId)
            && (data.location == null || isPoint(data.location))
            && isCalendarDate(data.recordDate)
            && isMap(data.values, 200)
            && (!isInspection(data) || hasPlantRole());
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'status': 'submitted', 'review': null})
          && isOwnCreate('authorId', ['projectId', 'createdAt', 'recordDate', 'templateId',
            'templateVersion', 'parcelId', 'assetId', 'correctsRecordId', 'location', 'values',
            'status', 'review']);
      }

      match /issues/{id} {
        function isValid(data) {
          return canWriteChild(id) && isContributor()
            && isText(data.title, 1, 200)
            && isText(data.description, 0, 10000)
            && data.priority in ['low', 'medium', 'high', 'critical']
            && (data.location == null || isPoint(data.location))
            && isOptionalId(data.assetId)
            && isOptionalId(data.recordId);
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'status': 'open', 'assigneeId': null, 'dueDate': null, 'closedAt': null,
            'fieldEdits': {}})
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'title', 'description', 'priority',
            'location', 'assetId', 'recordId', 'status', 'assigneeId', 'dueDate', 'closedAt',
            'fieldEdits']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['title', 'description', 'priority', 'location', 'deletedAt']);
      }

      match /comments/{id} {
        function isValid(data) {
          return canWriteChild(id) && isContributor()
            && isId(data.issueId)
            && isText(data.text, 1, 10000);
        }

        allow create: if isValid(request.resource.data)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'issueId', 'text']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['text', 'deletedAt']);
      }

      match /media/{id} {
        function getMaxSizeBytes(kind) {
          return {'photo': 25, 'drone': 25, 'document': 200, 'model3d': 200, 'video': 500}[kind]
            * 1000000;
        }

        // The key is derived from the path, so that an item cannot claim another's file.
        function hasFileOrLink(data) {
          return data.viewerUrl == null
            ? data.storageKey.matches(orgId + '/' + projectId + '/' + id + '[.][a-z0-9]{1,10}')
            : data.storageKey == '' && isText(data.viewerUrl, 1, 2000)
              && data.viewerUrl.matches('https://.+');
        }

        function isValid(data) {
          return canWriteChild(id) && isContributor()
            && data.ownerType in ['record', 'document', 'asset', 'project', 'issue']
            && isId(data.ownerId)
            && hasFileOrLink(data)
            && isNumber(data.sizeBytes, 0, getMaxSizeBytes(data.kind))
            && isText(data.fileName, 1, 255)
            && isText(data.mimeType, 1, 255)
            && isText(data.caption, 0, 500)
            && data.capturedAt is int
            && (data.location == null || isPoint(data.location))
            && data.hasPreview is bool
            && data.uploadState in ['pending', 'done'];
        }

        // The trigger that deletes a document's files has already run. A new document is created
        // together with its first file, so it need not exist.
        function isOfDeletedDocument(data) {
          let documentPath = /databases/$(database)/documents/orgs/$(orgId)/projects/$(projectId)/documents/$(data.ownerId);
          return data.ownerType == 'document' && exists(documentPath)
            && get(documentPath).data.deletedAt != null;
        }

        allow create: if isValid(request.resource.data)
          && !isOfDeletedDocument(request.resource.data)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'ownerType', 'ownerId', 'kind',
            'storageKey', 'viewerUrl', 'sizeBytes', 'fileName', 'mimeType', 'caption', 'capturedAt',
            'location', 'hasPreview', 'uploadState']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', resource.data.ownerType in ['record', 'document']
            // The files of a submitted record or a document version are locked with it.
            ? ['uploadState']
            : ['uploadState', 'caption', 'ownerType', 'ownerId', 'deletedAt']);
      }

      match /mediaPreviews/{id} {
        function getMediaItem() {
          return get(/databases/$(database)/documents/orgs/$(orgId)/projects/$(projectId)/media/$(id)).data;
        }

        // 48,000 bytes are 64,000 characters of base64.
        allow create: if canWriteChild(id) && isContributor()
          && getMediaItem().createdBy == request.auth.uid
          && getMediaItem().deletedAt == null
          && isText(request.resource.data.jpegBase64, 1, 64000)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'jpegBase64']);
      }

      match /documents/{id} {
        function isValid(data) {
          return canWriteChild(id) && isContributor()
            && isText(data.title, 1, 200)
            && data.discipline in ['land', 'survey', 'environmental', 'civil', 'electrical',
              'operations']
            && isList(data.linkedRecordIds, 200);
        }

        // Later versions can be a colleague's, or approved.
        function canDelete() {
          return isManager()
            || (resource.data.currentVersion <= 1 && resource.data.status == 'draft');
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'status': 'draft', 'currentVersion': 0})
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'title', 'discipline',
            'linkedRecordIds', 'status', 'currentVersion']);
        allow update: if isValid(request.resource.data)
          && (request.resource.data.deletedAt == null || canDelete())
          && isOwnUpdate('createdBy', ['title', 'discipline', 'linkedRecordIds', 'deletedAt']);
      }

      match /assets/{id} {
        function isValid(data) {
          return canWriteChild(id) && hasPlantRole() && isAssetPhase()
            && isText(data.label, 1, 80)
            && data.type in ['turbine', 'inverter_block', 'substation', 'met_mast']
            && isPoint(data.location)
            && (data.ratedPowerKw == null || isNumber(data.ratedPowerKw, 0.1, 5000000));
        }

        allow create: if isValid(request.resource.data)
          && startsWith({'health': 'ok', 'healthSource': null, 'readingSummary': null})
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'label', 'type', 'location',
            'ratedPowerKw', 'health', 'healthSource', 'readingSummary']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['label', 'type', 'location', 'ratedPowerKw', 'deletedAt']);
      }

      match /droneFlights/{id} {
        function isValid(data) {
          return canWriteChild(id) && hasPlantRole() && isAssetPhase()
            && isCalendarDate(data.flownAt)
            && isText(data.notes, 0, 10000)
            && isList(data.mediaIds, 5000);
        }

        allow create: if isValid(request.resource.data)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'flownAt', 'notes', 'mediaIds']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['flownAt', 'notes', 'mediaIds', 'deletedAt']);
      }

      match /mapViews/{id} {
        function isValid(data) {
          return canWriteChild(id)
            && isText(data.name, 1, 80)
            && data.bounds is list && data.bounds.size() == 4
            && data.baseStyle in ['street', 'satellite']
            && isMap(data.layerOpacities, 50);
        }

        allow create: if isValid(request.resource.data)
          && isOwnCreate('createdBy', ['projectId', 'createdAt', 'name', 'bounds', 'baseStyle',
            'layerOpacities']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('createdBy', ['name', 'bounds', 'baseStyle', 'layerOpacities',
            'deletedAt']);
      }

      match /widgets/{id} {
        function isValid(data) {
          return canWriteChild(id)
            && data.kind in ['counter', 'status_breakdown', 'timeseries', 'map_snapshot']
            && isText(data.source, 1, 300)
            && data.position is int;
        }

        allow create: if isValid(request.resource.data)
          && isOwnCreate('userId', ['projectId', 'kind', 'source', 'position']);
        allow update: if isValid(request.resource.data)
          && isOwnUpdate('userId', ['kind', 'source', 'position', 'deletedAt']);
      }
    }
  }
}
