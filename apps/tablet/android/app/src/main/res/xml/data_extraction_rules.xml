<?xml version="1.0" encoding="utf-8"?>
<!-- Only what is listed is backed up or transferred, which leaves the keychain out. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="projects" />
        <include domain="file" path="data" />
        <include domain="database" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="projects" />
        <include domain="file" path="data" />
        <include domain="database" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
