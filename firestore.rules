rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- The caller

    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // An ID token outlives a removal or a deletion by up to an hour, so `users` has the last word.
    function getCaller() {
      return getDocument('users', request.auth.uid);
    }

    function isActiveUser() {
      return request.auth != null && getCaller().deletedAt == null && !getCaller().isSuspended;
    }

    function isUser(userId) {
      return isActiveUser() && request.auth.uid == userId;
    }

    function isStudent(studentId) {
      return isUser(studentId) && request.auth.token.get('role', null) == 'student';
    }

    function isRecruiterOf(companyId) {
      return isActiveUser()
        && request.auth.token.get('role', null) == 'recruiter'
        && getCaller().companyId == companyId;
    }

    function isAdminOf(companyId) {
      return isRecruiterOf(companyId) && getCaller().isAdmin;
    }

    function isParty(data) {
      return isStudent(data.studentId) || isRecruiterOf(data.companyId);
    }

    // For IDs that start with {companyId}_{studentId}, so that a missing document can be read.
    function isPartyToId(id) {
      return isStudent(id.split('_')[1]) || isRecruiterOf(id.split('_')[0]);
    }

    // ---- Field types

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // size() counts UTF-16 code units and limits count graphemes: see MAX_CODE_UNITS_PER_CHARACTER.
    function isText(value, characterLimit) {
      return value is string && value.size() <= characterLimit * 16;
    }

    function isRequiredText(value, characterLimit) {
      return isText(value, characterLimit) && value.size() > 0;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    // The schemas in core hold the lists of values.
    function isCatalogValue(value) {
      return value.matches('[a-z_]{1,30}');
    }

    function isOptionalDate(value) {
      return value == null || value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isOptionalInt(value) {
      return value == null || value is int;
    }

    function isOptionalKey(value, owner) {
      return value == null || value.matches(owner + '/[A-Za-z0-9_-]{1,100}[.][a-z0-9]{1,5}');
    }

    // ---- Accounts

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /userSettings/{userId} {
      function isValidSettings(data) {
        return data.keys().hasOnly(['language', 'mutedKinds'])
          && data.get('language', 'ja') in ['en', 'ja']
          && isList(data.get('mutedKinds', []), 20);
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidSettings(request.resource.data);
    }

    match /blocks/{blockId} {
      allow get: if blockId.split('_')[2] == 'student'
        ? isStudent(blockId.split('_')[1])
        : isRecruiterOf(blockId.split('_')[0]);
      allow list: if resource.data.side == 'student'
        ? isStudent(resource.data.studentId)
        : isRecruiterOf(resource.data.companyId);
    }

    // ---- Students

    function getResumeKeys() {
      return [
        'fullName', 'kana', 'birthDate', 'school', 'faculty', 'gradYear', 'prefecture', 'photoKey',
        'postalCode', 'address', 'email', 'gender', 'education', 'workHistory', 'hasNoWorkHistory',
        'qualifications', 'hasNoQualifications', 'selfPr', 'motivation', 'requests', 'jobHuntStatus',
        'criteria', 'media'
      ];
    }

    // Rules cannot loop, so the elements of lists are checked by their schemas on reading.
    function isValidResume(data, studentId) {
      return isText(data.fullName, 100)
        && isText(data.kana, 100)
        && isOptionalDate(data.birthDate)
        && isText(data.school, 100)
        && isText(data.faculty, 100)
        && isOptionalInt(data.gradYear)
        && (data.prefecture == null || isCatalogValue(data.prefecture))
        && isOptionalKey(data.photoKey, 'students/' + studentId)
        && data.postalCode.matches('([0-9]{7})?')
        && isText(data.address, 200)
        && data.email.matches('.{0,254}')
        && isText(data.gender, 100)
        && isList(data.education, 30)
        && isList(data.workHistory, 30)
        && data.hasNoWorkHistory is bool
        && isList(data.qualifications, 30)
        && data.hasNoQualifications is bool
        && isText(data.selfPr, 2000)
        && isText(data.motivation, 2000)
        && isText(data.requests, 500)
        && data.jobHuntStatus in [null, 'not_started', 'searching', 'interviewing', 'offer_received', 'done']
        && isList(data.criteria, 10)
        && isList(data.media, 13);
    }

    function isValidEntrySheetContent(data) {
      return isText(data.title, 100) && isList(data.questions, 20);
    }

    match /studentProfiles/{userId} {
      function isValidProfileUpdate(data) {
        return changesOnly(getResumeKeys().concat(['isSetupComplete', 'visible', 'revisions', 'updatedAt']))
          && isValidResume(data, userId)
          && data.isSetupComplete is bool
          && data.visible is bool
          && data.revisions.keys().size() <= 20
          && data.updatedAt == request.time;
      }

      allow get: if isUser(userId);
      allow update: if isStudent(userId) && isValidProfileUpdate(request.resource.data);

      match /entrySheets/{entrySheetId} {
        function isValidEntrySheet(data) {
          return isId(entrySheetId)
            && hasExactKeys(data, ['title', 'companyName', 'questions', 'postingId', 'revision', 'updatedAt'])
            && isValidEntrySheetContent(data)
            && isText(data.companyName, 100)
            && (data.postingId == null || isId(data.postingId))
            && data.revision is int
            && data.updatedAt == request.time;
        }

        allow read, delete: if isStudent(userId);
        allow create, update: if isStudent(userId) && isValidEntrySheet(request.resource.data);
      }

      match /bookmarks/{kind} {
        function isValidBookmarkList(data) {
          return kind in ['company', 'posting']
            && hasExactKeys(data, ['targetIds'])
            && isList(data.targetIds, 100)
            && data.targetIds.join(',').matches('([A-Za-z0-9-]{1,64}(,|$))*');
        }

        allow get: if isStudent(userId);
        allow create, update: if isStudent(userId) && isValidBookmarkList(request.resource.data);
      }
    }

    match /studentRelations/{studentId} {
      allow get: if isStudent(studentId);
    }

    // ---- Companies

    match /companies/{companyId} {
      function isValidCompany(data) {
        return isText(data.tagline, 100)
          && isText(data.intro, 5000)
          && isOptionalKey(data.coverKey, 'companies/' + companyId)
          && isOptionalKey(data.introVideoKey, 'companies/' + companyId)
          && isRequiredText(data.name, 100)
          && isOptionalKey(data.logoKey, 'companies/' + companyId)
          && isCatalogValue(data.industry)
          && isText(data.overview, 1000)
          && isOptionalInt(data.foundedYear)
          && isOptionalInt(data.employees)
          && isCatalogValue(data.prefecture)
          && data.website.matches('(https?://[^ ]{1,292})?');
      }

      function getPageKeys() {
        return ['tagline', 'intro', 'coverKey', 'introVideoKey'];
      }

      function getProfileKeys() {
        return ['name', 'logoKey', 'industry', 'overview', 'foundedYear', 'employees', 'prefecture', 'website'];
      }

      allow read: if true;
      allow update: if isRecruiterOf(companyId)
        && changesOnly(getCaller().isAdmin ? getPageKeys().concat(getProfileKeys()) : getPageKeys())
        && isValidCompany(request.resource.data);
    }

    match /companySearchIndex/{companyId} {
      allow read: if true;
    }

    match /offerQuotas/{companyId} {
      allow get: if isRecruiterOf(companyId);
    }

    match /recruiters/{userId} {
      allow read: if isActiveUser();
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'title', 'photoKey'])
        && isRequiredText(request.resource.data.displayName, 100)
        && isText(request.resource.data.title, 100)
        && isOptionalKey(request.resource.data.photoKey, 'recruiters/' + userId);
    }

    match /invites/{inviteCode} {
      allow list: if isAdminOf(resource.data.companyId);
    }

    match /postings/{postingId} {
      function isValidTerms(terms) {
        return hasExactKeys(terms, [
            'pay', 'fixedOvertime', 'hours', 'holidays', 'contractTerm', 'probation', 'renewal',
            'dutyChanges', 'workplaceChanges', 'insurance', 'smokingPolicy'
          ])
          && isText(terms.values().join(''), 11 * 300);
      }

      function isValidPosting(data) {
        return hasExactKeys(data, [
            'companyId', 'status', 'title', 'jobType', 'employmentType', 'prefecture', 'description',
            'deadline', 'exclusive', 'isRemote', 'gradYears', 'internshipStartDate', 'internshipEndDate',
            'terms', 'questions', 'createdAt', 'updatedAt'
          ])
          && data.status in ['draft', 'open', 'closed']
          && isRequiredText(data.title, 100)
          && isCatalogValue(data.jobType)
          && data.employmentType in ['full_time', 'long_intern', 'short_intern', 'part_time']
          && isCatalogValue(data.prefecture)
          && isText(data.description, 10000)
          && isOptionalDate(data.deadline)
          && data.exclusive is bool
          && data.isRemote is bool
          && isList(data.gradYears, 10)
          && isOptionalDate(data.internshipStartDate)
          && isOptionalDate(data.internshipEndDate)
          && isValidTerms(data.terms)
          && isList(data.questions, 20)
          && data.updatedAt == request.time;
      }

      allow get: if resource == null;
      allow read: if resource.data.status in ['open', 'closed'] || isRecruiterOf(resource.data.companyId);
      allow create: if isRecruiterOf(request.resource.data.companyId)
        && isId(postingId)
        && isValidPosting(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isRecruiterOf(resource.data.companyId)
        && isValidPosting(request.resource.data)
        && request.resource.data.companyId == resource.data.companyId
        && request.resource.data.createdAt == resource.data.createdAt
        && (request.resource.data.status != 'draft' || resource.data.status == 'draft');
    }

    match /events/{eventId} {
      function getEditableKeys() {
        return ['title', 'description', 'startsAt', 'durationMinutes', 'isOnline', 'location', 'linkRevision', 'capacity'];
      }

      function isValidEvent(data) {
        return isRequiredText(data.title, 100)
          && isText(data.description, 2000)
          && data.startsAt > request.time
          && data.durationMinutes is int && data.durationMinutes > 0 && data.durationMinutes <= 1440
          && data.isOnline is bool
          && (data.isOnline ? data.location == '' : isRequiredText(data.location, 300))
          && data.linkRevision is int
          && data.capacity is int && data.capacity > 0 && data.capacity <= 1000
          && data.capacity >= data.reservationCount
          && data.isCancelled == false;
      }

      function matchesCompany(data) {
        let company = getDocument('companies', data.companyId);
        return data.companyName == company.name && data.companyLogoKey == company.logoKey;
      }

      allow read: if isActiveUser();
      allow create: if isRecruiterOf(request.resource.data.companyId)
        && isId(eventId)
        && hasExactKeys(request.resource.data, getEditableKeys().concat([
            'eventId', 'companyId', 'companyName', 'companyLogoKey', 'reservationCount', 'isCancelled'
          ]))
        && request.resource.data.eventId == eventId
        && matchesCompany(request.resource.data)
        && request.resource.data.reservationCount == 0
        && isValidEvent(request.resource.data);
      allow update: if isRecruiterOf(resource.data.companyId)
        && changesOnly(getEditableKeys())
        && isValidEvent(request.resource.data);
    }

    match /eventLinks/{eventId} {
      function hasReservation() {
        return exists(/databases/$(database)/documents/eventReservations/$(eventId + '_' + request.auth.uid));
      }

      allow get: if isActiveUser() && (hasReservation() || isRecruiterOf(getDocument('events', eventId).companyId));
      // getAfter, because a new event and its link are written together.
      allow create, update: if isRecruiterOf(getAfter(/databases/$(database)/documents/events/$(eventId)).data.companyId)
        && hasExactKeys(request.resource.data, ['url'])
        && isText(request.resource.data.url, 300);
    }

    // ---- Between a company and a student

    match /applications/{applicationId} {
      // A deadline lasts through 23:59:59 in Japan, which is 14:59:59 UTC on the same date.
      function isBeforeDeadline(deadline) {
        return deadline == null
          || request.time < timestamp.date(int(deadline[0:4]), int(deadline[5:7]), int(deadline[8:10]))
            + duration.value(15, 'h');
      }

      function matchesOpenPosting(data) {
        let posting = getDocument('postings', data.postingId);
        return posting.status == 'open'
          && isBeforeDeadline(posting.deadline)
          && data.companyId == posting.companyId
          && data.postingTitle == posting.title;
      }

      function isBlockedBy(data, side) {
        return exists(/databases/$(database)/documents/blocks/$(data.companyId + '_' + data.studentId + '_' + side));
      }

      function isSubmittableResume(resume, studentId) {
        return hasExactKeys(resume, getResumeKeys().concat(['phone']))
          && isValidResume(resume, studentId)
          && resume.phone == getCaller().phone
          && !('' in [resume.fullName, resume.kana, resume.school])
          && !(null in [resume.birthDate, resume.gradYear]);
      }

      function isValidSubmission(data) {
        return hasExactKeys(data, [
            'postingId', 'postingTitle', 'companyId', 'companyName', 'companyLogoKey', 'studentId', 'status',
            'offerResponse', 'resume', 'entrySheet', 'createdAt', 'updatedAt'
          ])
          && applicationId == data.postingId + '_' + data.studentId
          && data.status == 'submitted'
          && data.offerResponse == null
          && data.createdAt == request.time
          && data.updatedAt == request.time
          && isText(data.companyName, 100)
          && isOptionalKey(data.companyLogoKey, 'companies/' + data.companyId)
          && isSubmittableResume(data.resume, data.studentId)
          && (data.entrySheet == null
            || (hasExactKeys(data.entrySheet, ['title', 'questions']) && isValidEntrySheetContent(data.entrySheet)))
          && matchesOpenPosting(data)
          && !isBlockedBy(data, 'student')
          && !isBlockedBy(data, 'recruiter');
      }

      function isWithdrawal(data) {
        return changesOnly(['status', 'updatedAt'])
          && resource.data.status in ['submitted', 'reviewing', 'interview']
          && data.status == 'withdrawn';
      }

      function isOfferResponse(data) {
        return changesOnly(['offerResponse', 'updatedAt'])
          && resource.data.status == 'offer'
          && resource.data.offerResponse == null
          && data.offerResponse in ['accepted', 'declined'];
      }

      allow get: if isStudent(applicationId.split('_')[1]);
      allow read: if isParty(resource.data);
      allow create: if isStudent(request.resource.data.studentId) && isValidSubmission(request.resource.data);
      allow update: if isStudent(resource.data.studentId)
        && request.resource.data.updatedAt == request.time
        && (resource.data.status == 'withdrawn'
          ? isValidSubmission(request.resource.data)
          : isWithdrawal(request.resource.data) || isOfferResponse(request.resource.data));
    }

    match /applicationCounts/{companyId} {
      allow get: if isRecruiterOf(companyId);
    }

    match /interests/{interestId} {
      allow get: if isPartyToId(interestId);
      allow list: if isParty(resource.data);
    }

    match /threads/{threadId} {
      allow get: if isPartyToId(threadId);
      allow list: if isParty(resource.data);

      match /messages/{messageId} {
        function isValidMessage(data) {
          return isId(messageId)
            && hasExactKeys(data, ['senderId', 'senderRole', 'body', 'imageKey', 'sentAt'])
            && data.senderId == request.auth.uid
            && data.senderRole == getCaller().role
            && isText(data.body, 4000)
            && isOptionalKey(data.imageKey, 'threads/' + threadId)
            && (data.body.size() > 0 || data.imageKey != null)
            && data.sentAt == request.time;
        }

        allow read: if isPartyToId(threadId);
        allow create: if isPartyToId(threadId)
          && getDocument('threads', threadId).isOpen
          && isValidMessage(request.resource.data);
      }

      match /readStates/{userId} {
        allow read: if isPartyToId(threadId);
        allow create, update: if isUser(userId)
          && isPartyToId(threadId)
          && exists(/databases/$(database)/documents/threads/$(threadId))
          && hasExactKeys(request.resource.data, ['readAt'])
          && request.resource.data.readAt <= request.time;
      }
    }

    match /meetings/{meetingId} {
      allow read: if isParty(resource.data);
    }

    match /eventReservations/{reservationId} {
      allow get: if isStudent(reservationId.split('_')[1]);
      allow list: if isParty(resource.data);
    }
  }
}
