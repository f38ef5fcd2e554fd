{% extends "billing/legal.html" %}
{% block title %}Termos de uso{% endblock %}
{% block content %}
  <h1>Termos de uso</h1>

  <h2>O serviço</h2>
  <p>
    O Ditofeito organiza ordens de serviço, orçamentos, agenda e recebimentos do seu negócio. O que
    você cadastra continua sendo seu.
  </p>

  <h2>Confira antes de enviar</h2>
  <p>
    O preenchimento por voz e por foto pode errar. Você responde pelos preços, orçamentos, cobranças
    e notas fiscais que envia. O Pix vai direto para a sua chave: o dinheiro não passa pelo
    Ditofeito.
  </p>

  <h2>Assinatura</h2>
  <p>
    Os planos pagos são mensais ou anuais, cobrados pela App Store ou pela Play Store, pelo preço
    mostrado na compra. Cada assinatura vale para um negócio e se renova sozinha, a menos que você
    cancele na loja até 24 horas antes da renovação.
  </p>

  <h2>Cancelamento e reembolso</h2>
  <p>
    Ao cancelar, o plano vale até o fim do período pago. Depois o negócio volta ao plano Grátis, e
    nada é apagado. O reembolso é pedido à loja. Excluir a conta ou o aplicativo não cancela a
    assinatura.
  </p>
{% endblock %}
