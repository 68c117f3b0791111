groups:
  - name: rispondo-gateway
    rules:
      - alert: GatewayDown
        expr: up{job="rispondo-gateway"} == 0
        for: 1m
        labels: { severity: critical }
        annotations:
          summary: The gateway is down and takes no calls.

      - alert: TrunkNotRegistered
        expr: rispondo_gateway_trunk_registered == 0
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: The trunk does not accept the registration, so no call arrives.

      - alert: CallsRefused
        expr: increase(rispondo_gateway_refused_calls_total{reason!="draining"}[10m]) > 0
        labels: { severity: critical }
        annotations:
          summary: The gateway refuses calls. The reason label names the cause.

      - alert: CallLimitNear
        # 80% of the default MAX_CALLS.
        expr: rispondo_gateway_active_calls > 240
        for: 5m
        labels: { severity: warning }
        annotations:
          summary: The gateway is near its call limit. Add a gateway.

      - alert: SpoolBacklog
        expr: rispondo_gateway_spool_backlog > 0
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: Messages wait in the spool. Check the telephony service, PostgreSQL and the storage.

      - alert: RecordingsRefused
        expr: rispondo_gateway_spool_refused_recordings > 0
        labels: { severity: warning }
        annotations:
          summary: The API refused a recording. Review and delete the files in the refused directory.

  - name: rispondo-server
    rules:
      - alert: ServerMetricsDown
        expr: up{job="rispondo-server"} == 0
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: PostgreSQL or the metrics service is down.

      - alert: NoMessagesRecorded
        expr: >-
          rispondo_recent_calls{outcome="hung_up"} >= 50
          and ignoring (outcome) rispondo_recent_calls{outcome="message"} == 0
        labels: { severity: critical }
        annotations:
          summary: Calls are answered but none leaves a message. Check that RTP reaches the gateway.

      - alert: ServiceNumbersLow
        expr: rispondo_free_service_numbers < 20
        labels: { severity: warning }
        annotations:
          summary: Few service numbers are free. Import more.

      - alert: AccountsWaitForNumber
        expr: rispondo_waiting_accounts > 0
        labels: { severity: critical }
        annotations:
          summary: A paying account has no service number. Import numbers.

      - alert: SubscriptionsStale
        expr: rispondo_stale_subscriptions > 0
        labels: { severity: warning }
        annotations:
          summary: Store polling fails or is behind. Read the log of the maintenance worker, or add workers.

      - alert: JobsDelayed
        expr: rispondo_oldest_job_age_seconds > 600
        labels: { severity: critical }
        annotations:
          summary: Jobs wait for over ten minutes. Check Redis, beat, the workers, the storage and FCM.

      - alert: TranscriptionBacklog
        expr: rispondo_transcriptions{state="pending"} > 50
        for: 10m
        labels: { severity: warning }
        annotations:
          summary: Transcription is slower than the arrival of messages. Add workers.

      - alert: TranscriptionsFailing
        expr: delta(rispondo_transcriptions{state="failed"}[30m]) > 0
        labels: { severity: warning }
        annotations:
          summary: Transcriptions have failed. Fix the cause, then run the transcripts retry command.

      - alert: PushesFailing
        expr: rispondo_recent_push_failures > 0
        labels: { severity: warning }
        annotations:
          summary: Pushes were abandoned. Read the log of the push worker.

      - alert: PurgeDelayed
        expr: rispondo_oldest_deletion_age_seconds > 12 * 3600
        labels: { severity: warning }
        annotations:
          summary: The purge is 12 hours behind. Check beat, the maintenance worker and the storage.
