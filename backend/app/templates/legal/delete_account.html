{% extends "legal/layout.html" %}

{% block title %}Elimina il tuo account{% endblock %}
{% block summary %}Bastano tre passi, anche se non hai più l’app.{% endblock %}

{% block content %}
  <section>
    <h2>1. Disattiva l’inoltro</h2>
    <p>
      Dal tuo cellulare componi <code>##004#</code> e premi il tasto di chiamata. È gratuito. Se
      l’inoltro resta attivo, chi ti chiama non potrà lasciarti un messaggio.
    </p>
  </section>
  <section class="warning">
    <h2>2. Disdici l’abbonamento</h2>
    <p>
      Eliminare l’account non ferma gli addebiti. Disdici l’abbonamento su
      <a href="https://apps.apple.com/account/subscriptions">App Store</a> o su
      <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
    </p>
  </section>
  <section>
    <h2>3. Chiedi l’eliminazione</h2>
    <p>Nell’app apri <strong>Impostazioni</strong> e tocca <strong>Elimina account</strong>.</p>
    <p>
      Senza l’app, scrivi a {{ operator_email }} dall’indirizzo con cui accedi. Ti chiederemo una
      conferma a quell’indirizzo ed elimineremo l’account entro 30 giorni.
    </p>
    <a class="button" href="mailto:{{ operator_email }}?subject={{ 'Eliminazione del mio account Rispondo' | urlencode }}">Scrivi la richiesta</a>
  </section>
  <section>
    <h2>Che cosa viene eliminato</h2>
    <p>
      Profilo, chiamate, messaggi, trascrizioni, saluti, gruppi e numeri bloccati vengono eliminati
      subito, i file audio entro 24 ore. Il numero di servizio non sarà più tuo. L’operazione non si
      può annullare.
    </p>
  </section>
{% endblock %}
