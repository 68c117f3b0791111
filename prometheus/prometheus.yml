# For a Prometheus that runs on the Compose host. Add your Alertmanager under `alerting`.
global:
  scrape_interval: 30s
  evaluation_interval: 30s

rule_files:
  - alerts.yml

scrape_configs:
  - job_name: rispondo-server
    static_configs:
      - targets: ['127.0.0.1:9180']
  - job_name: rispondo-gateway
    static_configs:
      - targets: ['127.0.0.1:9181']
