<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only what is listed is backed up, which leaves the keychain out. -->
<full-backup-content>
    <include domain="file" path="projects" />
    <include domain="file" path="data" />
    <include domain="database" path="async-storage" />
</full-backup-content>
