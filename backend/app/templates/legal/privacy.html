{% extends "legal/layout.html" %}

{% block title %}Informativa sulla privacy{% endblock %}
{% block summary %}Quali dati trattiamo, perché, e come ne mantieni il controllo.{% endblock %}

{% block content %}
  <section>
    <h2>Titolare del trattamento</h2>
    <p>
      Il titolare è {{ operator_name }}, con sede in {{ operator_address }}. Questa informativa è
      resa ai sensi del Regolamento (UE) 2016/679.
    </p>
  </section>
  <section>
    <h2>I dati che trattiamo</h2>
    <ul>
      <li><strong>Account:</strong> e-mail, numero di cellulare, operatore e preferenze.</li>
      <li>
        <strong>Chiamate:</strong> data, esito, audio, trascrizione e numero di chi chiama, anche
        privato se la rete lo comunica.
      </li>
      <li><strong>Le tue regole:</strong> saluti, gruppi e numeri bloccati.</li>
      <li>
        <strong>Abbonamento:</strong> piano, scadenza e identificativo dell’acquisto. Non riceviamo
        i dati della tua carta.
      </li>
      <li>
        <strong>Dati tecnici:</strong> indirizzo IP, modello del telefono, identificativo per le
        notifiche e rapporti sugli errori dell’app.
      </li>
    </ul>
    <p>
      La rubrica resta sul telefono. Riceviamo solo i nomi e i numeri che scegli per gruppi, saluti
      e blocchi.
    </p>
  </section>
  <section>
    <h2>Perché li trattiamo</h2>
    <p>
      Servono a eseguire il contratto con te: senza, non possiamo fornire il servizio. I dati di chi
      chiama, i dati tecnici e i numeri segnalati come spam sono trattati per il legittimo interesse
      a recapitare i messaggi, proteggere il servizio e riconoscere le chiamate indesiderate.
      Nessun utente può sapere chi ha segnalato un numero.
    </p>
    <p>Non vendiamo i dati e non li usiamo per la pubblicità.</p>
  </section>
  <section>
    <h2>Chi li riceve</h2>
    <p>
      L’audio è conservato in forma cifrata e viene trascritto sui nostri server. Ci affidiamo a
      fornitori di telefonia, hosting ed e-mail, e ad Apple e Google per acquisti, notifiche e
      rapporti sugli errori. Le notifiche indicano chi ha chiamato, mai il testo del messaggio.
    </p>
    <p>
      Apple e Google possono trattare dati fuori dall’Unione europea, in base a decisioni di
      adeguatezza o clausole contrattuali standard.
    </p>
  </section>
  <section>
    <h2>Per quanto tempo</h2>
    <p>
      Conserviamo i dati finché esiste il tuo account. L’audio di un messaggio che elimini viene
      cancellato entro 24 ore. Puoi
      <a href="{{ url_for('legal.get_deletion_instructions') }}">eliminare l’account</a> quando vuoi.
    </p>
  </section>
  <section>
    <h2>I tuoi diritti</h2>
    <p>
      Puoi chiedere accesso, rettifica, cancellazione, limitazione e portabilità dei dati, e opporti
      al trattamento, anche se hai solo chiamato un nostro utente. Scrivi a
      <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. Puoi anche presentare reclamo
      al Garante per la protezione dei dati personali.
    </p>
  </section>
{% endblock %}
