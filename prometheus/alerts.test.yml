# Run with: promtool test rules prometheus/alerts.test.yml
rule_files:
  - alerts.yml

tests:
  - name: A gateway that stays down alerts, and one missed scrape does not
    interval: 1m
    input_series:
      - series: up{job="rispondo-gateway"}
        values: 1 0 1 0 0
    alert_rule_test:
      - { alertname: GatewayDown, eval_time: 2m, exp_alerts: [] }
      - alertname: GatewayDown
        eval_time: 4m
        exp_alerts:
          - exp_labels: { severity: critical, job: rispondo-gateway }
            exp_annotations:
              summary: The gateway is down and takes no calls.

  - name: A registration alerts after failing for two minutes
    interval: 1m
    input_series:
      - series: rispondo_gateway_trunk_registered
        values: 1 0 0 0
    alert_rule_test:
      - { alertname: TrunkNotRegistered, eval_time: 2m, exp_alerts: [] }
      - alertname: TrunkNotRegistered
        eval_time: 3m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: The trunk does not accept the registration, so no call arrives.

  - name: The first refused call alerts
    interval: 1m
    input_series:
      - series: rispondo_gateway_refused_calls_total{reason="api_unavailable"}
        values: 0 0 1
    alert_rule_test:
      - { alertname: CallsRefused, eval_time: 1m, exp_alerts: [] }
      - alertname: CallsRefused
        eval_time: 2m
        exp_alerts:
          - exp_labels: { severity: critical, reason: api_unavailable }
            exp_annotations:
              summary: The gateway refuses calls. The reason label names the cause.

  - name: Refusals during a shutdown do not alert
    interval: 1m
    input_series:
      - series: rispondo_gateway_refused_calls_total{reason="draining"}
        values: 0 5 9
    alert_rule_test:
      - { alertname: CallsRefused, eval_time: 2m, exp_alerts: [] }

  - name: Sustained load near the call limit alerts
    interval: 1m
    input_series:
      - series: rispondo_gateway_active_calls
        values: 240x9 241x9
    alert_rule_test:
      - { alertname: CallLimitNear, eval_time: 9m, exp_alerts: [] }
      - alertname: CallLimitNear
        eval_time: 15m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: The gateway is near its call limit. Add a gateway.

  - name: A spool backlog alerts after five minutes
    interval: 1m
    input_series:
      - series: rispondo_gateway_spool_backlog
        values: 1x9
    alert_rule_test:
      - { alertname: SpoolBacklog, eval_time: 4m, exp_alerts: [] }
      - alertname: SpoolBacklog
        eval_time: 5m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: Messages wait in the spool. Check the telephony service, PostgreSQL and the storage.

  - name: A refused recording alerts
    interval: 1m
    input_series:
      - series: rispondo_gateway_spool_refused_recordings
        values: 0 1
    alert_rule_test:
      - { alertname: RecordingsRefused, eval_time: 0m, exp_alerts: [] }
      - alertname: RecordingsRefused
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: The API refused a recording. Review and delete the files in the refused directory.

  - name: Failing scrapes of the server alert after two minutes
    interval: 1m
    input_series:
      - series: up{job="rispondo-server"}
        values: 1 0 0 0
    alert_rule_test:
      - { alertname: ServerMetricsDown, eval_time: 2m, exp_alerts: [] }
      - alertname: ServerMetricsDown
        eval_time: 3m
        exp_alerts:
          - exp_labels: { severity: critical, job: rispondo-server }
            exp_annotations:
              summary: PostgreSQL or the metrics service is down.

  - name: Many hang-ups alert until a message is recorded
    interval: 1m
    input_series:
      - series: rispondo_recent_calls{outcome="hung_up"}
        values: 49 50 50
      - series: rispondo_recent_calls{outcome="message"}
        values: 0 0 1
    alert_rule_test:
      - { alertname: NoMessagesRecorded, eval_time: 0m, exp_alerts: [] }
      - alertname: NoMessagesRecorded
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: critical, outcome: hung_up }
            exp_annotations:
              summary: Calls are answered but none leaves a message. Check that RTP reaches the gateway.
      - { alertname: NoMessagesRecorded, eval_time: 2m, exp_alerts: [] }

  - name: A small number pool alerts
    interval: 1m
    input_series:
      - series: rispondo_free_service_numbers
        values: 20 19
    alert_rule_test:
      - { alertname: ServiceNumbersLow, eval_time: 0m, exp_alerts: [] }
      - alertname: ServiceNumbersLow
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: Few service numbers are free. Import more.

  - name: A waiting account alerts
    interval: 1m
    input_series:
      - series: rispondo_waiting_accounts
        values: 0 1
    alert_rule_test:
      - { alertname: AccountsWaitForNumber, eval_time: 0m, exp_alerts: [] }
      - alertname: AccountsWaitForNumber
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: A paying account has no service number. Import numbers.

  - name: A job older than ten minutes alerts
    interval: 1m
    input_series:
      - series: rispondo_oldest_job_age_seconds{kind="push"}
        values: 600 660
    alert_rule_test:
      - { alertname: JobsDelayed, eval_time: 0m, exp_alerts: [] }
      - alertname: JobsDelayed
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: critical, kind: push }
            exp_annotations:
              summary: Jobs wait for over ten minutes. Check Redis, beat, the workers, the storage and FCM.

  - name: A transcription backlog alerts after ten minutes
    interval: 1m
    input_series:
      - series: rispondo_transcriptions{state="pending"}
        values: 51x10
    alert_rule_test:
      - { alertname: TranscriptionBacklog, eval_time: 9m, exp_alerts: [] }
      - alertname: TranscriptionBacklog
        eval_time: 10m
        exp_alerts:
          - exp_labels: { severity: warning, state: pending }
            exp_annotations:
              summary: Transcription is slower than the arrival of messages. Add workers.

  - name: A new failed transcription alerts, and old ones do not
    interval: 1m
    input_series:
      - series: rispondo_transcriptions{state="failed"}
        values: 3 3 4
    alert_rule_test:
      - { alertname: TranscriptionsFailing, eval_time: 1m, exp_alerts: [] }
      - alertname: TranscriptionsFailing
        eval_time: 2m
        exp_alerts:
          - exp_labels: { severity: warning, state: failed }
            exp_annotations:
              summary: Transcriptions have failed. Fix the cause, then run the transcripts retry command.

  - name: An abandoned push alerts
    interval: 1m
    input_series:
      - series: rispondo_recent_push_failures
        values: 0 1
    alert_rule_test:
      - { alertname: PushesFailing, eval_time: 0m, exp_alerts: [] }
      - alertname: PushesFailing
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: Pushes were abandoned. Read the log of the push worker.

  - name: A deletion alerts well before its 24 hours have passed
    interval: 1m
    input_series:
      - series: rispondo_oldest_deletion_age_seconds
        values: 43200 43260
    alert_rule_test:
      - { alertname: PurgeDelayed, eval_time: 0m, exp_alerts: [] }
      - alertname: PurgeDelayed
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: The purge is 12 hours behind. Check beat, the maintenance worker and the storage.

  - name: A subscription that its store has not confirmed alerts
    interval: 1m
    input_series:
      - series: rispondo_stale_subscriptions
        values: 0 1
    alert_rule_test:
      - { alertname: SubscriptionsStale, eval_time: 0m, exp_alerts: [] }
      - alertname: SubscriptionsStale
        eval_time: 1m
        exp_alerts:
          - exp_labels: { severity: warning }
            exp_annotations:
              summary: Store polling fails or is behind. Read the log of the maintenance worker, or add workers.
