{% extends "billing/legal.html" %}
{% block title %}Política de privacidade{% endblock %}
{% block content %}
  <h1>Política de privacidade</h1>

  <h2>O que guardamos</h2>
  <p>
    Sem conta, os seus registros ficam guardados só no celular. Com conta, o nosso servidor guarda o
    seu nome e e-mail e o que o negócio cadastra: clientes, OS, fotos, arquivos, agenda, pagamentos
    e dados fiscais. Usamos esses dados só para prestar o serviço.
  </p>

  <h2>Voz e foto</h2>
  <p>
    Para preencher uma OS, a gravação ou a foto vai ao nosso servidor com os nomes de clientes e do
    catálogo necessários. O servidor lê e descarta, sem enviar a outra empresa de IA. Só ficam as
    fotos anexadas à OS.
  </p>

  <h2>Quem mais vê</h2>
  <p>
    A sua equipe, quem tiver o link de uma OS ou o código do painel de TV, e os sistemas a que você
    der uma chave de API. Os dados de uma NFS-e vão ao sistema nacional de notas.
  </p>

  <h2>Assinatura</h2>
  <p>
    A loja recebe um código aleatório do seu negócio e nos informa a situação da assinatura. Não
    recebemos os dados do seu cartão.
  </p>

  <h2>Exportar e excluir</h2>
  <p>
    Nos ajustes do aplicativo, em qualquer plano, você exporta os dados do negócio ou exclui a
    conta. Excluir a conta do dono apaga o negócio e os seus arquivos.
  </p>
{% endblock %}
